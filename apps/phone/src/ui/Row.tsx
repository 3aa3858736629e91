import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { Inline, Stack } from './layout.tsx';
import { Text } from './Text.tsx';
import { space, useColors, type ColorName } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface RowProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** An arrow unless it is given, when the row can be pressed. */
  trailing?: ReactNode;
  /** More lines, under the subtitle. */
  children?: ReactNode;
  onPress?(): void;
}

/** One line of a `RowGroup` or a `QueryList`. */
export function Row({ title, subtitle, leading, trailing, children, onPress }: RowProps): ReactElement {
  const style = [styles.row, { borderColor: useColors().hairline }];
  const arrow = onPress && <Icon icon={ChevronRight} color="outline" size={18} directional />;

  const content = (
    <>
      {leading}
      <Stack gap="none" grow>
        <Text weight="medium" lines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="muted" lines={3}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Stack>
      {trailing === undefined ? arrow : trailing}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  );
}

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
    <View accessible>
      <Inline spread wrap gap="xs">
        <Text variant="secondary" color="muted">
          {label}
        </Text>
        <Text weight="medium" color={color}>
          {value}
        </Text>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
