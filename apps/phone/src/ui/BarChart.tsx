import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from './layout.tsx';
import { Text } from './Text.tsx';
import { radius, space, useColors } from './theme.ts';
import { Touchable } from './Touchable.tsx';

const PLOT_HEIGHT = 104;
const SHORTEST_BAR = 2;
const UNSELECTED_OPACITY = 0.35;

export interface Bar {
  key: string;
  /** In full, as it is read out: "January 2027". */
  label: string;
  /** What fits under a column: "Jan". */
  shortLabel?: string;
  value: number;
  /** The value with its unit: "250,000 IQD". */
  valueText: string;
}

function shareOfLargest({ value }: Bar, bars: Bar[]): number {
  return value > 0 ? value / Math.max(...bars.map((bar) => bar.value)) : 0;
}

interface BarChartProps {
  /** Up to six, so that each is wide enough for a thumb. */
  bars: Bar[];
  /** Without it, the bar that was tapped is selected, and at first the last one. */
  selectedKey?: string;
  onSelect?(key: string): void;
}

/** Columns over time. The selected one's label and value stand above them. */
export function BarChart({ bars, selectedKey, onSelect }: BarChartProps): ReactElement {
  const colors = useColors();
  const [tappedKey, setTappedKey] = useState<string>();
  const selected = bars.find((bar) => bar.key === (selectedKey ?? tappedKey)) ?? bars.at(-1);

  function select(key: string): void {
    setTappedKey(key);
    onSelect?.(key);
  }

  function renderColumn(bar: Bar): ReactElement {
    const isSelected = bar === selected;
    const look = {
      height: Math.max(shareOfLargest(bar, bars) * PLOT_HEIGHT, SHORTEST_BAR),
      backgroundColor: colors.accent,
      opacity: isSelected ? 1 : UNSELECTED_OPACITY,
    };

    return (
      <Touchable
        key={bar.key}
        aria-label={`${bar.label}: ${bar.valueText}`}
        aria-selected={isSelected}
        onPress={() => select(bar.key)}
        style={styles.column}
      >
        <View style={[styles.plot, { borderColor: colors.hairline }]}>
          <View style={[styles.upright, look]} />
        </View>
        <Text
          variant="caption"
          color={isSelected ? 'text' : 'muted'}
          weight={isSelected ? 'semibold' : 'regular'}
          lines={1}
          room="tight"
          centered
        >
          {bar.shortLabel ?? bar.label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Stack>
      <Stack gap="none">
        <Text variant="secondary" color="muted">
          {selected?.label}
        </Text>
        <Text variant="title">{selected?.valueText}</Text>
      </Stack>
      <View style={styles.columns}>{bars.map(renderColumn)}</View>
    </Stack>
  );
}

/** Bars that lie down, for comparing things with long names, such as departments or people. */
export function BarList({ bars }: { bars: Bar[] }): ReactElement {
  const colors = useColors();

  return (
    <Stack>
      {bars.map((bar) => (
        <View key={bar.key} accessible style={styles.entry}>
          <Inline spread wrap gap="xs">
            <Text variant="secondary">{bar.label}</Text>
            <Text variant="secondary" weight="semibold">
              {bar.valueText}
            </Text>
          </Inline>
          <View style={[styles.track, { backgroundColor: colors.fill }]}>
            <View
              style={[
                styles.track,
                { width: `${shareOfLargest(bar, bars) * 100}%`, backgroundColor: colors.accent },
              ]}
            />
          </View>
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The extra width makes six columns a thumb wide each on the narrowest phone.
  columns: { flexDirection: 'row', marginHorizontal: -space.sm },
  column: { flex: 1, gap: space.xs },
  plot: { height: PLOT_HEIGHT + 1, alignItems: 'center', justifyContent: 'flex-end', borderBottomWidth: 1 },
  upright: { width: '60%', maxWidth: 40, borderTopStartRadius: 6, borderTopEndRadius: 6 },
  entry: { gap: space.xs },
  track: { height: 8, flexDirection: 'row', borderRadius: radius.round },
});
