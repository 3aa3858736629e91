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
  /** A button of its own, kept beside the row's pressable part so that a screen reader reaches both. */
  action?: ReactNode;
  /** More lines, under the subtitle. */
  children?: ReactNode;
  onPress?(): void;
}

/** One line of a `RowGroup` or a `QueryList`. */
export function Row({
  title,
  subtitle,
  leading,
  trailing,
  action,
  children,
  onPress,
}: RowProps): ReactElement {
  const line = { borderTopWidth: StyleSheet.hairlineWidth, borderColor: useColors().hairline };
  const style = [styles.row, action ? styles.besideAction : line];
  const arrow = onPress && !action && <Icon icon={ChevronRight} color="outline" size={18} directional />;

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

  const row = onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
  if (!action) return row;

  return (
    <View style={[styles.withAction, line]}>
      {row}
      <View style={styles.action}>{action}</View>
    </View>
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
  },
  withAction: { flexDirection: 'row', alignItems: 'center' },
  besideAction: { flex: 1, paddingEnd: space.sm },
  action: { maxWidth: '45%', paddingEnd: space.md, paddingVertical: space.sm },
});
