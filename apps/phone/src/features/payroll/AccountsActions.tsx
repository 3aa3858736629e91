import { useNavigation } from '@react-navigation/native';
import { reissuePayslip } from '@studio/domain/payroll/endpoints';
import type { AdjustmentKind } from '@studio/domain/payroll/lines';
import type { Payslip } from '@studio/domain/payroll/payslip';
import { addAdjustment } from '@studio/domain/payroll/salaryEndpoints';
import type { Month } from '@studio/domain/time/calendar';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { FormSheet, MoneyField, TextField, useNewId, useWriteForm } from '../../forms/index.ts';
import { Chip, Inline, Stack, useToast, WriteButton } from '../../ui/index.ts';
import { salariesLink } from './links.ts';
import { MarkPaidButton } from './MarkPaidButton.tsx';
import { useText } from './text.ts';

interface ActionsProps {
  payslip: Payslip;
  month: Month;
}

function AdjustmentSheet({
  payslip,
  month,
  kind,
  onClose,
}: ActionsProps & { kind: AdjustmentKind; onClose(): void }): ReactElement {
  const t = useText();
  const form = useWriteForm(addAdjustment, {
    defaults: { id: useNewId(), userId: payslip.id, month, kind, reason: '' },
    onSaved: onClose,
  });
  const hint = payslip.status === 'paid' ? t('goesOnNext') : undefined;

  return (
    <FormSheet title={t(kind)} form={form} onClose={onClose}>
      <MoneyField
        control={form.control}
        name="sum"
        fixedCurrency={payslip.figures?.net.currency}
        label={t('amount')}
        hint={hint}
      />
      <TextField control={form.control} name="reason" label={t('reason')} />
    </FormSheet>
  );
}

/** What accounts can do on someone's salary card. */
export function AccountsActions({ payslip, month }: ActionsProps): ReactElement {
  const t = useText();
  const toast = useToast();
  const navigation = useNavigation();
  const [adding, setAdding] = useState<AdjustmentKind>();
  const { id: userId, status, figures } = payslip;

  return (
    <Stack>
      <Inline wrap>
        <Chip icon={Plus} label={t('bonus')} onPress={() => setAdding('bonus')} />
        <Chip icon={Minus} label={t('deduction')} onPress={() => setAdding('deduction')} />
        <Chip
          icon={salariesLink.icon}
          label={t('salary')}
          onPress={() => navigation.navigate('SalaryHistory', { userId })}
        />
      </Inline>
      {status === 'issued' && figures && (
        <>
          <MarkPaidButton month={month} userId={userId} dinars={figures.netDinars} />
          <WriteButton
            look="plain"
            label={t('reissue')}
            endpoint={reissuePayslip}
            input={{ userId, month }}
            question={{ title: t('reissueQuestion'), message: t('reissueConsequence') }}
            onDone={() => toast(t('reissued'))}
          />
        </>
      )}
      {adding && (
        <AdjustmentSheet payslip={payslip} month={month} kind={adding} onClose={() => setAdding(undefined)} />
      )}
    </Stack>
  );
}
