import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { radius, space, TOUCH_TARGET, useColors } from './theme.ts';
import { Touchable } from './Touchable.tsx';

const CONTROL_HEIGHT = TOUCH_TARGET - 2 * space.xs;

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({ label, icon, isSelected, onPress }: ChipProps): ReactElement {
  const colors = useColors();
  const look = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.hairline };

  return (
    <Touchable
      aria-selected={isSelected}
      hitSlop={space.xs}
      onPress={() => onPress()}
      style={[styles.chip, look]}
    >
      {icon && <Icon icon={icon} size={16} color={isSelected ? 'onAccent' : 'accent'} />}
      <Text variant="secondary" weight="medium" color={isSelected ? 'onAccent' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Chips that scroll sideways, out to the screen's edges. */
export function ChipStrip({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

interface SegmentedProps<Value> {
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** For two or three short choices that are all worth seeing at once. */
export function Segmented<const Value>({ choices, value, onChange }: SegmentedProps<Value>): ReactElement {
  const colors = useColors();

  return (
    <View role="radiogroup" style={[styles.segments, { backgroundColor: colors.fill }]}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isChosen}
            hitSlop={{ top: space.xs, bottom: space.xs }}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isChosen && { backgroundColor: colors.surface }]}
          >
            <Text
              variant="secondary"
              weight={isChosen ? 'semibold' : 'medium'}
              color={isChosen ? 'accent' : 'muted'}
              room="tight"
              centered
            >
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: CONTROL_HEIGHT / 2,
    borderWidth: 1,
  },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  stripContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  segments: { flexDirection: 'row', padding: space.xs, borderRadius: radius.control },
  segment: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.thumbnail,
  },
});
