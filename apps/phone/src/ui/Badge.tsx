import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { radius, space, TINTS, useColors, type Tone } from './theme.ts';

const LARGEST_COUNT = 99;

export function Badge({ label, tone = 'muted' }: { label: string; tone?: Tone }): ReactElement {
  const colors = useColors();

  return (
    <View style={[styles.badge, { backgroundColor: colors[TINTS[tone]] }]}>
      <Text variant="caption" weight="medium" color={tone} lines={2}>
        {label}
      </Text>
    </View>
  );
}

/** Shows nothing for a count of 0. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const colors = useColors();
  if (count === 0) return null;

  return (
    <View style={[styles.count, { backgroundColor: colors.danger }]}>
      <Text variant="caption" weight="semibold" color="onAccent" room="tight">
        {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.control },
  count: { minWidth: 18, paddingHorizontal: 5, alignItems: 'center', borderRadius: radius.round },
});
