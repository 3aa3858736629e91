import {
  enterTimes,
  ruleOnDay,
  setOvertime,
  type AttendanceDay,
  type Ruling,
} from '@studio/domain/attendance/endpoints';
import { timeOfDayOf } from '@studio/domain/time/timeOfDay';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../accounts/hooks.ts';
import { FormSheet, NumberField, TextField, TimeField, useWriteForm } from '../../forms/index.ts';
import { Button, Stack, WriteButton } from '../../ui/index.ts';
import { useText } from './text.ts';

type Step = 'excuse' | 'confirmAbsence' | 'takeBack' | 'addCheckIn' | 'correctTimes' | 'setOvertime';

interface SheetProps {
  entry: AttendanceDay;
  title: string;
  onClose(): void;
}

function RulingSheet({
  entry: { userId, day },
  ruling,
  title,
  onClose,
}: SheetProps & { ruling: Ruling | null }): ReactElement {
  const t = useText();
  const form = useWriteForm(ruleOnDay, { defaults: { userId, day, ruling, reason: '' }, onSaved: onClose });

  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      <TextField control={form.control} name="reason" kind="paragraph" label={t('reason')} />
    </FormSheet>
  );
}

function TimesSheet({ entry, title, onClose }: SheetProps): ReactElement {
  const t = useText();
  const { timeZone } = useAccount();
  const { userId, day, checkedInAt, checkedOutAt } = entry;

  const arrival = checkedInAt ? timeOfDayOf(checkedInAt, timeZone) : undefined;
  const departure = checkedOutAt ? timeOfDayOf(checkedOutAt, timeZone) : null;
  const form = useWriteForm(enterTimes, {
    defaults: { userId, day, arrival, departure, reason: '' },
    onSaved: onClose,
  });

  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      <TimeField control={form.control} name="arrival" label={t('arrival')} />
      <TimeField
        control={form.control}
        name="departure"
        optional
        label={t('departure')}
        clearLabel={t('removeDeparture')}
      />
      <TextField control={form.control} name="reason" label={t('reason')} />
    </FormSheet>
  );
}

function OvertimeSheet({ entry, title, onClose }: SheetProps): ReactElement {
  const t = useText();
  const { userId, day, overtimeMinutes, extraMinutes } = entry;
  const form = useWriteForm(setOvertime, {
    defaults: { userId, day, minutes: overtimeMinutes ?? extraMinutes },
    onSaved: onClose,
  });

  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      <NumberField
        control={form.control}
        name="minutes"
        label={t('minutesToPay')}
        hint={t('minutesToPayHint')}
      />
    </FormSheet>
  );
}

function StepSheet({ step, ...sheet }: SheetProps & { step: Step }): ReactElement {
  if (step === 'excuse') return <RulingSheet {...sheet} ruling="excused" />;
  if (step === 'confirmAbsence') return <RulingSheet {...sheet} ruling="absent" />;
  if (step === 'takeBack') return <RulingSheet {...sheet} ruling={null} />;
  if (step === 'setOvertime') return <OvertimeSheet {...sheet} />;
  return <TimesSheet {...sheet} />;
}

/** What HR can do about one person's day. */
export function DayActions({
  entry,
  isShiftOver,
}: {
  entry: AttendanceDay;
  isShiftOver: boolean;
}): ReactElement {
  const t = useText();
  const [step, setStep] = useState<Step>();
  const { userId, day, status, checkedInAt, extraMinutes, overtimeMinutes } = entry;
  const offersOvertime = extraMinutes > 0 && overtimeMinutes === null;
  const mayBeAbsent = isShiftOver && !entry.isDayOff && ['present', 'late', 'missing'].includes(status);

  function buttonFor(offered: Step, look: 'secondary' | 'danger' = 'secondary'): ReactElement {
    return <Button look={look} label={t(offered)} onPress={() => setStep(offered)} />;
  }

  return (
    <Stack gap="sm">
      {offersOvertime && (
        <WriteButton
          label={t('approveOvertime', { minutes: extraMinutes })}
          endpoint={setOvertime}
          input={{ userId, day, minutes: extraMinutes }}
        />
      )}
      {['late', 'missing', 'absent'].includes(status) && buttonFor('excuse')}
      {['excused', 'absent'].includes(status) && buttonFor('takeBack')}
      {buttonFor(checkedInAt ? 'correctTimes' : 'addCheckIn')}
      {buttonFor('setOvertime')}
      {mayBeAbsent && buttonFor('confirmAbsence', 'danger')}
      {step && <StepSheet step={step} entry={entry} title={t(step)} onClose={() => setStep(undefined)} />}
    </Stack>
  );
}
