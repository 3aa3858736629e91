import { requestLeave } from '@studio/domain/requests/endpoints';
import type { ReactElement } from 'react';
import { DayField, FormScreen, TextField, useNewId, useWriteForm } from '../../forms/index.ts';
import { MyLeaveBalance } from './LeaveBalanceCard.tsx';
import { useText } from './text.ts';
import { useShowVerdict } from './useShowVerdict.ts';

export function LeaveFormScreen(): ReactElement {
  const t = useText();
  const form = useWriteForm(requestLeave, {
    defaults: { id: useNewId(), note: '' },
    onSaved: useShowVerdict(),
  });

  return (
    <FormScreen title={t('askLeave')} form={form} submitLabel={t('send')}>
      <MyLeaveBalance />
      <DayField control={form.control} name="firstDay" label={t('firstDay')} />
      <DayField control={form.control} name="lastDay" label={t('lastDay')} hint={t('onlyWorkingDays')} />
      <TextField control={form.control} name="note" kind="paragraph" optional label={t('note')} />
    </FormScreen>
  );
}
