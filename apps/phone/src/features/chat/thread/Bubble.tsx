import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, radius, space, Text, useColors } from '../../../ui/index.ts';
import { useText } from '../text.ts';

export const MEDIA_WIDTH = 220;

const PROGRESS_ICONS = { waiting: Clock, sent: Check, seen: CheckCheck };
export type Progress = keyof typeof PROGRESS_ICONS;

interface BubbleProps {
  children: ReactNode;
  isMine: boolean;
  /** The time, and whatever else is said in small print. */
  footnote: string;
  progress?: Progress;
  onLongPress?(): void;
}

export function Bubble({ children, isMine, footnote, progress, onLongPress }: BubbleProps): ReactElement {
  const t = useText();
  const colors = useColors();
  const backgroundColor = isMine ? colors.accentTint : colors.surface;

  // A screen reader must reach the links and the player inside, so the footnote offers it the options.
  return (
    <Pressable
      accessible={false}
      onLongPress={onLongPress}
      style={[styles.bubble, isMine ? styles.mine : styles.theirs, { backgroundColor }]}
    >
      {children}
      <View
        accessible
        aria-label={progress ? `${footnote}, ${t(progress)}` : footnote}
        accessibilityActions={onLongPress && [{ name: 'options', label: t('messageOptions') }]}
        onAccessibilityAction={onLongPress}
        style={styles.footnote}
      >
        <Text variant="caption" color="muted">
          {footnote}
        </Text>
        {progress && (
          <Icon icon={PROGRESS_ICONS[progress]} size={15} color={progress === 'seen' ? 'accent' : 'muted'} />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    marginTop: space.xs,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    gap: 2,
    borderRadius: radius.card,
  },
  mine: { alignSelf: 'flex-end', borderBottomEndRadius: space.xs },
  theirs: { alignSelf: 'flex-start', borderBottomStartRadius: space.xs },
  footnote: { alignSelf: 'flex-end', flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
