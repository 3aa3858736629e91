import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text.tsx';
import { radius, useColors } from './theme.ts';

/** One letter only, since two Arabic initials would join into a word. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const backgroundColor = useColors().accentTint;
  const [initial = ''] = name;

  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: radius.round,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text variant={size > 48 ? 'title' : 'body'} weight="semibold" color="accent" room="fixed">
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
