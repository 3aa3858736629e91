import { useNavigation } from '@react-navigation/native';
import { addGuest, listGuests } from '@studio/domain/hospitality/endpoints';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useToday } from '../../accounts/clock.ts';
import { useMayCall } from '../../accounts/hooks.ts';
import { useList } from '../../api/queries.ts';
import { Button, DayStepper, EmptyState, QueryList, Screen } from '../../ui/index.ts';
import { GuestRow } from './GuestRow.tsx';
import { hospitalityLink } from './links.ts';
import { useText } from './text.ts';

export function HospitalityScreen(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const mayAdd = useMayCall(addGuest);
  const [day, setDay] = useState(useToday());

  return (
    <Screen
      holdsList
      title={t(hospitalityLink.label)}
      footer={
        mayAdd && (
          <Button icon={Plus} label={t('addGuest')} onPress={() => navigation.navigate('GuestForm', {})} />
        )
      }
    >
      <QueryList
        query={useList(listGuests, { day })}
        header={<DayStepper day={day} onChange={setDay} />}
        empty={<EmptyState icon={hospitalityLink.icon} hint={t('emptyHint')} />}
        renderRow={(guest) => <GuestRow key={guest.id} guest={guest} />}
      />
    </Screen>
  );
}
