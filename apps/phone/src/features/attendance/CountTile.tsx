import { formatNumber } from '@studio/domain/language/typing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, Text, Touchable, useColors, type Tone } from '../../ui/index.ts';

interface CountTileProps {
  label: string;
  count: number;
  tone: Tone;
  onPress?(): void;
}

/** Several share a row equally. */
export function CountTile({ label, count, tone, onPress }: CountTileProps): ReactElement {
  const style = [styles.tile, { backgroundColor: useColors().canvas }];
  const content = (
    <>
      <Text variant="heading" color={count > 0 ? tone : 'muted'}>
        {formatNumber(count)}
      </Text>
      <Text variant="caption" color="muted" room="tight" centered>
        {label}
      </Text>
    </>
  );

  if (onPress) {
    return (
      <Touchable style={style} onPress={onPress}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingVertical: space.sm, borderRadius: radius.control },
});
