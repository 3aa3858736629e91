import { dayOf, inZone, toInstant } from '@studio/domain/time/calendar';
import type { DatePickerProps } from '@studio/phone/src/device/DatePicker.tsx';
import { Button, Sheet, useCommonText } from '@studio/phone/src/ui/index.ts';
import { useState, type ReactElement } from 'react';

const INPUTS = {
  date: { type: 'date', format: 'yyyy-MM-dd' },
  time: { type: 'time', format: 'HH:mm' },
  datetime: { type: 'datetime-local', format: "yyyy-MM-dd'T'HH:mm" },
};

export function DatePicker({
  title,
  mode,
  value,
  timeZone,
  onPick,
  onCancel,
}: DatePickerProps): ReactElement {
  const t = useCommonText();
  const [text, setText] = useState(inZone(value, timeZone).toFormat(INPUTS[mode].format));
  const picked = inZone(mode === 'time' ? `${dayOf(value, timeZone)}T${text}` : text, timeZone);

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={INPUTS[mode].type}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{ fontSize: 18, padding: 12 }}
      />
      <Button label={t('done')} onPress={() => (picked.isValid ? onPick(toInstant(picked)) : onCancel())} />
    </Sheet>
  );
}
