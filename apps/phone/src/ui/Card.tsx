import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { radius, space, TINTS, useColors, type Tone } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface CardProps {
  children: ReactNode;
  tone?: Tone;
  onPress?(): void;
}

export function Card({ children, tone, onPress }: CardProps): ReactElement {
  const style = [styles.card, { backgroundColor: useColors()[tone ? TINTS[tone] : 'surface'] }];

  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {children}
    </Touchable>
  );
}

/** Says in a form what stands in the way or what saving will undo. */
export function WarningCard({ children }: { children: string }): ReactElement {
  return (
    <Card tone="warning">
      <Text color="warning">{children}</Text>
    </Card>
  );
}

/** A card of `Row`s. It hides the line that the first row draws above itself. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.group, { backgroundColor: useColors().surface }]}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md, borderRadius: radius.card },
  group: { borderRadius: radius.card, overflow: 'hidden' },
  rows: { marginTop: -StyleSheet.hairlineWidth },
});
