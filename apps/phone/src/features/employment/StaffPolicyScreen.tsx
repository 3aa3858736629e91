import { useNavigation } from '@react-navigation/native';
import { getStaffPolicy, updateStaffPolicy, type StaffPolicy } from '@studio/domain/employment/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import { DayField, FormScreen, LoadedForm, NumberField, useWriteForm } from '../../forms/index.ts';
import { staffPolicyLink } from './links.ts';
import { useText } from './text.ts';

function PolicyForm({ policy }: { policy: StaffPolicy }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const form = useWriteForm(updateStaffPolicy, { defaults: policy, onSaved: navigation.goBack });
  const { control } = form;

  return (
    <FormScreen title={t(staffPolicyLink.label)} form={form}>
      <DayField control={control} name="startDay" label={t('startDay')} hint={t('startDayHint')} />
      <NumberField control={control} name="payday" label={t('payday')} hint={t('paydayHint')} />
      <NumberField
        control={control}
        name="overtimePercent"
        decimals={2}
        label={t('overtimeFactor')}
        hint={t('overtimeFactorHint')}
      />
      <NumberField control={control} name="leaveDays" label={t('leaveDays')} />
    </FormScreen>
  );
}

export function StaffPolicyScreen(): ReactElement {
  const t = useText();

  return (
    <LoadedForm title={t(staffPolicyLink.label)} query={useRead(getStaffPolicy, {})}>
      {(policy) => <PolicyForm policy={policy} />}
    </LoadedForm>
  );
}
