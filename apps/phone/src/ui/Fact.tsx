import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { space, type ColorName } from './theme.ts';

/** A label with its value opposite, for the inside of a card. */
export function Fact({
  label,
  value,
  color,
}: {
  label: string;
  value: string;
  color?: ColorName;
}): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <Text variant="secondary" color="muted">
        {label}
      </Text>
      <Text weight="medium" color={color}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
