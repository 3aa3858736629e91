import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, useColors, type Tone } from './theme.ts';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'accent' }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.floor(Math.min(fraction, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{
        height: 6,
        flexDirection: 'row',
        borderRadius: radius.round,
        backgroundColor: colors.hairline,
      }}
    >
      <View style={{ width: `${percent}%`, borderRadius: radius.round, backgroundColor: colors[tone] }} />
    </View>
  );
}
