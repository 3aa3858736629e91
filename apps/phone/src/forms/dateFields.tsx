import { dayOf, inZone, toInstant, type Instant } from '@studio/domain/time/calendar';
import { timeOfDayOf } from '@studio/domain/time/timeOfDay';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { serverNow } from '../accounts/clock.ts';
import { useAccount } from '../accounts/hooks.ts';
import type { DatePickerProps } from '../device/DatePicker.tsx';
import { useDevice } from '../device/device.ts';
import { useFormat } from '../language/useFormat.ts';
import { Button } from '../ui/index.ts';
import { PickedField, type FieldProps } from './Field.tsx';

interface ClearableProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Names a button that sets the value back to null, since a date picker cannot. */
  clearLabel?: string;
}

interface DateFieldProps<Values extends FieldValues> extends ClearableProps<Values> {
  mode: DatePickerProps['mode'];
  show(value: string): string;
  valueFrom(picked: Instant): string;
}

function DateField<Values extends FieldValues>({
  control,
  name,
  mode,
  show,
  valueFrom,
  clearLabel,
  ...labelling
}: DateFieldProps<Values>): ReactElement {
  const account = useAccount();
  const { DatePicker } = useDevice();
  const { field, fieldState } = useController({ control, name });
  const [opensAt, setOpensAt] = useState<Instant>();

  function open(): void {
    setOpensAt(toInstant(inZone(field.value ?? serverNow(account), account.timeZone)));
  }

  function pick(picked: Instant): void {
    setOpensAt(undefined);
    field.onChange(valueFrom(picked));
  }

  return (
    <>
      <PickedField
        {...labelling}
        icon={mode === 'time' ? Clock : Calendar}
        shown={field.value ? show(field.value) : undefined}
        error={fieldState.error?.message}
        onPress={open}
      />
      {clearLabel && field.value ? (
        <Button look="plain" label={clearLabel} onPress={() => field.onChange(null)} />
      ) : null}
      {opensAt ? (
        <DatePicker
          title={labelling.label}
          mode={mode}
          value={opensAt}
          timeZone={account.timeZone}
          onPick={pick}
          onCancel={() => setOpensAt(undefined)}
        />
      ) : null}
    </>
  );
}

/** Its value is an instant, on a whole minute. */
export function DateTimeField<Values extends FieldValues>(props: ClearableProps<Values>): ReactElement {
  return (
    <DateField
      {...props}
      mode="datetime"
      show={useFormat().dateTime}
      valueFrom={(picked) => toInstant(inZone(picked, 'utc').startOf('minute'))}
    />
  );
}

/** Its value is a day in the company's time zone. */
export function DayField<Values extends FieldValues>(props: ClearableProps<Values>): ReactElement {
  const { timeZone } = useAccount();

  return (
    <DateField
      {...props}
      mode="date"
      show={useFormat().day}
      valueFrom={(picked) => dayOf(picked, timeZone)}
    />
  );
}

/** Its value is a time of day on the company's clock. */
export function TimeField<Values extends FieldValues>(props: ClearableProps<Values>): ReactElement {
  const { timeZone } = useAccount();

  return (
    <DateField
      {...props}
      mode="time"
      show={useFormat().timeOfDay}
      valueFrom={(picked) => timeOfDayOf(picked, timeZone)}
    />
  );
}
