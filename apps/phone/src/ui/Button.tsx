import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CountBadge } from './Badge.tsx';
import { useCommonText } from './commonText.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { radius, space, TOUCH_TARGET, useColors, type ColorName } from './theme.ts';
import { Touchable } from './Touchable.tsx';

const LOOKS = {
  primary: { background: 'accent', ink: 'onAccent' },
  secondary: { background: 'accentTint', ink: 'accent' },
  danger: { background: 'dangerTint', ink: 'danger' },
  plain: { background: undefined, ink: 'accent' },
} as const;
const DISABLED_LOOK = { background: 'fill', ink: 'muted' } as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  isBusy?: boolean;
  /** Disables the button, and says under it what is missing. */
  disabledBecause?: string;
  /**
   * Looks and reads like `disabledBecause`, but a tap still calls `onPress`. It is not marked as disabled,
   * because Android passes no taps to a view that is.
   */
  notReadyBecause?: string;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  isBusy = false,
  disabledBecause,
  notReadyBecause,
}: ButtonProps): ReactElement {
  const t = useCommonText();
  const colors = useColors();
  const reason = disabledBecause ?? notReadyBecause;
  const { background, ink } = reason ? DISABLED_LOOK : LOOKS[look];

  return (
    <View style={styles.withReason}>
      <Touchable
        aria-label={label}
        aria-valuetext={notReadyBecause && t('unavailable', { reason: notReadyBecause })}
        aria-busy={isBusy}
        disabled={isBusy || Boolean(disabledBecause)}
        onPress={() => onPress()}
        style={[styles.button, background && { backgroundColor: colors[background] }]}
      >
        {isBusy && <ActivityIndicator color={colors[ink]} />}
        {!isBusy && icon && <Icon icon={icon} color={ink} size={20} />}
        <Text color={ink} weight="semibold" centered>
          {label}
        </Text>
      </Touchable>
      {reason ? (
        <Text variant="secondary" color="muted" centered>
          {reason}
        </Text>
      ) : null}
    </View>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  /** Read out by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  count?: number;
  directional?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  count = 0,
  directional,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.iconButton}
    >
      <Icon icon={icon} color={disabled ? 'outline' : color} size={24} directional={directional} />
      <View style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  withReason: { gap: space.xs },
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  iconButton: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  count: { position: 'absolute', top: 2, end: 2 },
});
