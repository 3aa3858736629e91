import { useNavigation } from '@react-navigation/native';
import { getSalesInboxSettings, updateSalesInboxSettings } from '@studio/domain/salesInbox/monitoring';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import { FormScreen, LoadedForm, NumberField, useWriteForm } from '../../forms/index.ts';
import { salesReminderLink } from './links.ts';
import { useText } from './text.ts';

function SettingForm({ reminderMinutes }: { reminderMinutes: number }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const form = useWriteForm(updateSalesInboxSettings, {
    defaults: { reminderMinutes },
    onSaved: navigation.goBack,
  });

  return (
    <FormScreen title={t(salesReminderLink.label)} form={form}>
      <NumberField
        control={form.control}
        name="reminderMinutes"
        label={t('reminderDelay')}
        hint={t('reminderDelayHint')}
      />
    </FormScreen>
  );
}

export function SalesReminderSettingScreen(): ReactElement {
  const t = useText();

  return (
    <LoadedForm title={t(salesReminderLink.label)} query={useRead(getSalesInboxSettings, {})}>
      {(settings) => <SettingForm {...settings} />}
    </LoadedForm>
  );
}
