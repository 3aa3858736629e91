import type { StaticScreenProps } from '@react-navigation/native';
import { findAttendanceDay } from '@studio/domain/attendance/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import { LoadingScreen } from '../../ui/index.ts';
import { PersonsDay } from './PersonsDay.tsx';

/** The day that a notification is about. */
export function NotifiedDayScreen({ route }: StaticScreenProps<{ refId: string }>): ReactElement {
  const found = useRead(findAttendanceDay, route.params);
  if (found.data) return <PersonsDay {...found.data} />;

  return <LoadingScreen error={found.error} />;
}
