import { useNavigation } from '@react-navigation/native';
import { listPrivateNotes } from '@studio/domain/notes/privateNotes';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useToday } from '../../../accounts/clock.ts';
import { useList } from '../../../api/queries.ts';
import {
  Button,
  Chip,
  ChipStrip,
  DayStepper,
  EmptyState,
  OrderChip,
  QueryList,
  Screen,
  type Order,
} from '../../../ui/index.ts';
import { privateNotesLink } from '../links.ts';
import { PrivateNoteRow } from './PrivateNoteRow.tsx';
import { useText } from './text.ts';

export function PrivateNotesScreen(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const [day, setDay] = useState(useToday());
  const [showsEveryDay, setShowsEveryDay] = useState(false);
  const [order, setOrder] = useState<Order>('desc');

  return (
    <Screen
      holdsList
      title={t(privateNotesLink.label)}
      footer={
        <Button icon={Plus} label={t('add')} onPress={() => navigation.navigate('PrivateNoteForm', {})} />
      }
    >
      <QueryList
        query={useList(listPrivateNotes, { day: showsEveryDay ? undefined : day, order })}
        header={
          <>
            <ChipStrip>
              <Chip
                label={t('everyDay')}
                isSelected={showsEveryDay}
                onPress={() => setShowsEveryDay(!showsEveryDay)}
              />
              <OrderChip order={order} onChange={setOrder} />
            </ChipStrip>
            {!showsEveryDay && <DayStepper day={day} onChange={setDay} />}
          </>
        }
        empty={<EmptyState icon={privateNotesLink.icon} hint={t('onlyYou')} />}
        renderRow={(note) => <PrivateNoteRow note={note} />}
      />
    </Screen>
  );
}
