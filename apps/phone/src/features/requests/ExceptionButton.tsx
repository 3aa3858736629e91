import { useNavigation } from '@react-navigation/native';
import { getMyShift } from '@studio/domain/attendance/endpoints';
import { earliestArrival } from '@studio/domain/attendance/shifts';
import type { Place } from '@studio/domain/places/place';
import type { ReactElement } from 'react';
import { useNow } from '../../accounts/clock.ts';
import { useRead } from '../../api/queries.ts';
import { Button } from '../../ui/index.ts';
import { openRequest } from './links.ts';
import { useText } from './text.ts';

/** Asks for an exception, or opens the one that is waiting. It shows only while the person could check in. */
export function ExceptionButton({ place }: { place?: Place }): ReactElement | null {
  const t = useText();
  const now = useNow();
  const navigation = useNavigation();
  const shift = useRead(getMyShift, {}).data;
  if (!shift || shift.checkedInAt || now < earliestArrival(shift)) return null;

  const requestId = shift.waitingExceptionId;
  return requestId ? (
    <Button look="secondary" label={t('seeException')} onPress={() => openRequest(navigation, requestId)} />
  ) : (
    <Button
      look="secondary"
      label={t('askException')}
      onPress={() => navigation.navigate('ExceptionForm', { place })}
    />
  );
}
