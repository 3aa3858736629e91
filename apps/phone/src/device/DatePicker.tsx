import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { Instant } from '@studio/domain/time/calendar';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useLanguage } from '../language/language.ts';
import { Button } from '../ui/Button.tsx';
import { useCommonText } from '../ui/commonText.ts';
import { Stack } from '../ui/layout.tsx';
import { Sheet } from '../ui/Sheet.tsx';

/** The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  mode: 'date' | 'time' | 'datetime';
  value: Instant;
  timeZone: string;
  onPick(value: Instant): void;
  onCancel(): void;
}

// Both locales have a 12-hour clock, Western digits and the Gregorian calendar.
const IOS_LOCALES = { en: 'en_US', ar: 'ar_IQ@numbers=latn' };

/** Android has a dialog for the day and another for the time. */
function AndroidPicker({ mode, value, timeZone, onPick, onCancel }: DatePickerProps): null {
  function ask(dialog: 'date' | 'time', start: Date, then: (picked: Date) => void): void {
    DateTimePickerAndroid.open({
      mode: dialog,
      value: start,
      timeZoneName: timeZone,
      is24Hour: false,
      onValueChange: (_event, picked) => then(picked),
      onDismiss: onCancel,
      onError: onCancel,
    });
  }

  function finish(picked: Date): void {
    onPick(picked.toISOString());
  }

  const open = useEffectEvent(() => {
    if (mode === 'datetime') ask('date', new Date(value), (day) => ask('time', day, finish));
    else ask(mode, new Date(value), finish);
  });
  useEffect(() => open(), []);

  return null;
}

function IosPicker({ title, mode, value, timeZone, onPick, onCancel }: DatePickerProps): ReactElement {
  const t = useCommonText();
  const language = useLanguage();
  const [date, setDate] = useState(() => new Date(value));

  return (
    <Sheet title={title} onClose={onCancel}>
      <Stack align="center">
        <SystemPicker
          display="spinner"
          mode={mode}
          value={date}
          timeZoneName={timeZone}
          locale={IOS_LOCALES[language]}
          accessibilityLabel={title}
          onValueChange={(_event, picked) => setDate(picked)}
        />
      </Stack>
      <Button label={t('done')} onPress={() => onPick(date.toISOString())} />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
