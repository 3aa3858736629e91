import type { EpisodeSummary } from '@studio/domain/episodes/episode';
import { STAGES, statusOfStage } from '@studio/domain/episodes/stages';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../../ui/index.ts';

export const STATUS_COLORS = { finished: 'success', current: 'accent', upcoming: 'hairline' } as const;

export function StageProgress({ episode }: { episode: EpisodeSummary }): ReactElement {
  const colors = useColors();

  return (
    <View aria-hidden style={styles.segments}>
      {STAGES.map((stage) => (
        <View
          key={stage}
          style={[styles.segment, { backgroundColor: colors[STATUS_COLORS[statusOfStage(episode, stage)]] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: 3, paddingVertical: 6 },
  segment: { flex: 1, height: 4, borderRadius: radius.round },
});
