import type { Episode } from '@studio/domain/episodes/episode';
import {
  STAGE_NAMES,
  STAGE_OWNERS,
  stageAfter,
  type Stage,
  type StageStatus,
} from '@studio/domain/episodes/stages';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Inline, radius, space, Stack, Text, useColors } from '../../../ui/index.ts';
import { Deadline } from '../Deadline.tsx';
import { STAGE_ICONS } from '../stageIcons.ts';
import { STATUS_COLORS } from '../StageProgress.tsx';
import { EventLine } from './EventLine.tsx';
import { useText } from './text.ts';

const NODE_SIZE = 28;
const STATUS_WORDS = {
  finished: 'stageFinished',
  current: 'stageCurrent',
  upcoming: 'stageUpcoming',
} as const;

/** What each stage's content is given. */
export interface StageProps {
  episode: Episode;
  status: StageStatus;
}

function Rail({ stage, status }: { stage: Stage; status: StageStatus }): ReactElement {
  const colors = useColors();

  return (
    <View style={styles.rail}>
      {status === 'upcoming' ? (
        <View style={[styles.node, { borderWidth: 2, borderColor: colors.outline }]} />
      ) : (
        <View style={[styles.node, { backgroundColor: colors[STATUS_COLORS[status]] }]}>
          <Icon icon={status === 'finished' ? Check : STAGE_ICONS[stage]} color="onAccent" size={16} />
        </View>
      )}
      {stageAfter(stage) && (
        <View
          style={[styles.line, { backgroundColor: status === 'finished' ? colors.success : colors.hairline }]}
        />
      )}
    </View>
  );
}

export function StageFrame({
  episode,
  stage,
  status,
  children,
}: StageProps & { stage: Stage; children: ReactNode }): ReactElement {
  const t = useText();
  const name = t(STAGE_NAMES[stage]);
  const owner = episode.team[STAGE_OWNERS[stage]];
  const events = episode.events
    .filter((event) => event.stage === stage)
    .map((event) => <EventLine key={event.id} event={event} />);

  return (
    <Inline gap="md" align="stretch">
      <Rail stage={stage} status={status} />
      <View style={styles.body}>
        <Inline spread>
          <View accessible role="heading" aria-label={`${name}, ${t(STATUS_WORDS[status])}`}>
            <Text variant="heading" color={status === 'upcoming' ? 'muted' : 'text'}>
              {name}
            </Text>
          </View>
          {status !== 'finished' && (
            <Text variant="caption" color={owner ? 'muted' : 'warning'} lines={1}>
              {owner?.name ?? t('unassigned')}
            </Text>
          )}
        </Inline>

        {status === 'current' ? (
          <Card>
            <Inline wrap>
              <Deadline work={episode} />
            </Inline>
            {events}
            {children}
          </Card>
        ) : (
          <Stack gap="sm">
            {events}
            {children}
          </Stack>
        )}
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  line: { flex: 1, width: 2 },
  body: { flex: 1, gap: space.sm, paddingBottom: space.lg },
});
