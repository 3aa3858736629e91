import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { space, useColors, useIsTextLarge } from './theme.ts';
import { Touchable } from './Touchable.tsx';

/** What trails goes under the text when it would leave the text less than its share of the width. */
const TEXT_ROOM = {
  usual: { share: '40%', titleLines: 2, subtitleLines: 3 },
  large: { share: '70%', titleLines: 4, subtitleLines: 6 },
} as const;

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
  /** Cuts no text short, because no other screen shows the rest. Any row that cannot be pressed does so. */
  showsAll?: boolean;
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
  showsAll = !onPress,
}: RowProps): ReactElement {
  const { share, titleLines, subtitleLines } = TEXT_ROOM[useIsTextLarge() ? 'large' : 'usual'];
  const line = { borderTopWidth: StyleSheet.hairlineWidth, borderColor: useColors().hairline };
  const style = [styles.row, action ? styles.besideAction : line];
  const arrow = onPress && !action && <Icon icon={ChevronRight} color="outline" size={18} directional />;

  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={{ flexGrow: 1, flexBasis: share }}>
          <Text weight="medium" lines={showsAll ? undefined : titleLines}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="muted" lines={showsAll ? undefined : subtitleLines}>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
      {trailing === undefined && arrow}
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

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  withAction: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  besideAction: { flexGrow: 1, flexBasis: '60%', paddingEnd: space.sm },
  action: { maxWidth: '90%', paddingEnd: space.md, paddingVertical: space.sm },
});
