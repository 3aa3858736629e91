import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text.tsx';
import type { ColorName } from './theme.ts';

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** A number with its label under it, which a screen reader takes as one. */
export function Figure({ label, value, color }: FigureProps): ReactElement {
  return (
    <View accessible>
      <Text variant="heading" color={color}>
        {value}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}
