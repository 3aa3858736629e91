import { useNavigation } from '@react-navigation/native';
import {
  getBookingSettings,
  MAX_SLOTS_A_DAY,
  updateBookingSettings,
  type BookingSettings,
} from '@studio/domain/appointments/settings';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useRead } from '../../api/queries.ts';
import {
  FormScreen,
  LoadedForm,
  NumberField,
  PlaceField,
  TimeField,
  useWriteForm,
} from '../../forms/index.ts';
import { Chip, Inline, Section } from '../../ui/index.ts';
import { bookingSettingsLink } from './links.ts';
import { useText } from './text.ts';

const NEW_SLOT_TIME = '17:00';

function SettingsForm({ settings }: { settings: BookingSettings }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const form = useWriteForm(updateBookingSettings, { defaults: settings, onSaved: navigation.goBack });
  const { control } = form;
  const times = useWatch({ control, name: 'slotTimes' });
  const setTimes = (slotTimes: string[]): void =>
    form.setValue('slotTimes', slotTimes, { shouldDirty: true });

  return (
    <FormScreen title={t(bookingSettingsLink.label)} form={form}>
      <PlaceField control={control} name="studioPlace" optional label={t('studioPlace')} />
      <NumberField control={control} name="slotMinutes" label={t('slotMinutes')} />
      <NumberField control={control} name="noticeHours" label={t('noticeHours')} hint={t('noticeHint')} />
      <Section title={t('slotTimes')}>
        {times.map((_time, index) => (
          <TimeField
            key={index}
            control={control}
            name={`slotTimes.${index}`}
            label={t('slotNumber', { number: index + 1 })}
          />
        ))}
        <Inline wrap>
          {times.length < MAX_SLOTS_A_DAY && (
            <Chip icon={Plus} label={t('addSlot')} onPress={() => setTimes([...times, NEW_SLOT_TIME])} />
          )}
          {times.length > 1 && (
            <Chip icon={Minus} label={t('removeSlot')} onPress={() => setTimes(times.slice(0, -1))} />
          )}
        </Inline>
      </Section>
    </FormScreen>
  );
}

export function BookingSettingsScreen(): ReactElement {
  const t = useText();

  return (
    <LoadedForm title={t(bookingSettingsLink.label)} query={useRead(getBookingSettings, {})}>
      {(settings) => <SettingsForm settings={settings} />}
    </LoadedForm>
  );
}
