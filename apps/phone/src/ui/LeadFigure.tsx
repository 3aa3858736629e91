import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text.tsx';

interface LeadFigureProps {
  label: string;
  value: string;
  /** `title` leaves room for a total in two currencies. */
  variant?: 'figure' | 'title';
}

/** The number that a card is about, under its label. A screen reader takes the two as one. */
export function LeadFigure({ label, value, variant = 'figure' }: LeadFigureProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <Text variant="secondary" color="muted">
        {label}
      </Text>
      <Text variant={variant}>{value}</Text>
    </View>
  );
}
