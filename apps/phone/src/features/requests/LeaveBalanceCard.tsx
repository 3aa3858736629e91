import { adjustLeaveBalance, enterPastLeave, getLeaveBalance } from '@studio/domain/requests/endpoints';
import { yearOf } from '@studio/domain/time/spans';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useToday } from '../../accounts/clock.ts';
import { useAccount } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import {
  ChoiceField,
  DayField,
  FormSheet,
  NumberField,
  TextField,
  useNewId,
  useWriteForm,
} from '../../forms/index.ts';
import { Card, Chip, Fact, Inline, ProgressBar, QueryView } from '../../ui/index.ts';
import { useMayActOn } from '../employment/useMayActOn.ts';
import { useText } from './text.ts';

interface PersonYear {
  userId: string;
  year: number;
}

function AdjustSheet({ onClose, ...personYear }: PersonYear & { onClose(): void }): ReactElement {
  const t = useText();
  const form = useWriteForm(adjustLeaveBalance, {
    defaults: { id: useNewId(), ...personYear, change: 'add', reason: '' },
    onSaved: onClose,
  });
  const changes = adjustLeaveBalance.input.shape.change.options.map((value) => ({ value, label: t(value) }));

  return (
    <FormSheet title={t('adjustBalance')} form={form} onClose={onClose}>
      <ChoiceField control={form.control} name="change" label={t('change')} choices={changes} />
      <NumberField control={form.control} name="days" label={t('days')} />
      <TextField control={form.control} name="reason" label={t('reason')} />
    </FormSheet>
  );
}

function PastLeaveSheet({ userId, onClose }: { userId: string; onClose(): void }): ReactElement {
  const t = useText();
  const form = useWriteForm(enterPastLeave, {
    defaults: { id: useNewId(), userId, note: '' },
    onSaved: onClose,
  });

  return (
    <FormSheet title={t('enterPastLeave')} form={form} onClose={onClose}>
      <DayField control={form.control} name="firstDay" label={t('firstDay')} />
      <DayField control={form.control} name="lastDay" label={t('lastDay')} />
      <TextField control={form.control} name="note" label={t('reason')} />
    </FormSheet>
  );
}

function Balance({ children, ...personYear }: PersonYear & { children?: ReactNode }): ReactElement {
  const t = useText();
  const label = t('leaveOf', { year: personYear.year });

  return (
    <QueryView query={useRead(getLeaveBalance, personYear)} skeletonRows={1}>
      {({ balance, allowance }) => (
        <Card>
          <Fact label={label} value={t('daysLeft', { balance, allowance })} />
          <ProgressBar label={label} fraction={allowance > 0 ? balance / allowance : 0} />
          {children}
        </Card>
      )}
    </QueryView>
  );
}

export function MyLeaveBalance(): ReactElement {
  return <Balance userId={useAccount().id} year={yearOf(useToday())} />;
}

/** With HR's two corrections. */
export function LeaveBalanceCard({ userId, year }: PersonYear): ReactElement {
  const t = useText();
  const mayAdjust = useMayActOn(userId, adjustLeaveBalance);
  const [sheet, setSheet] = useState<'adjust' | 'pastLeave'>();
  const close = (): void => setSheet(undefined);

  return (
    <Balance userId={userId} year={year}>
      {mayAdjust && (
        <Inline wrap>
          <Chip label={t('adjustBalance')} onPress={() => setSheet('adjust')} />
          <Chip label={t('enterPastLeave')} onPress={() => setSheet('pastLeave')} />
        </Inline>
      )}
      {sheet === 'adjust' && <AdjustSheet userId={userId} year={year} onClose={close} />}
      {sheet === 'pastLeave' && <PastLeaveSheet userId={userId} onClose={close} />}
    </Balance>
  );
}
