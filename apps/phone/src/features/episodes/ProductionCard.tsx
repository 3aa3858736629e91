import { useNavigation } from '@react-navigation/native';
import type { OutputOf } from '@studio/domain/api/endpoint';
import { countEpisodes, updateEpisode } from '@studio/domain/episodes/endpoints';
import { STAGE_NAMES, STAGES } from '@studio/domain/episodes/stages';
import { formatNumber } from '@studio/domain/language/typing';
import { sum } from '@studio/domain/money/sum';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMayCall } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import {
  Badge,
  Card,
  Icon,
  Inline,
  QueryView,
  radius,
  space,
  Stack,
  Text,
  Touchable,
  useColors,
  useIsTextLarge,
} from '../../ui/index.ts';
import { STAGE_ICONS } from './stageIcons.ts';
import { useText } from './text.ts';

function Trouble({
  filter,
  count,
}: {
  filter: 'overdue' | 'unassigned';
  count: number;
}): ReactElement | null {
  const t = useText();
  const navigation = useNavigation();
  if (count === 0) return null;

  return (
    <Touchable style={styles.trouble} onPress={() => navigation.navigate('Episodes', { [filter]: true })}>
      <Badge
        tone={filter === 'overdue' ? 'danger' : 'warning'}
        label={`${t(filter)} ${formatNumber(count)}`}
      />
    </Touchable>
  );
}

function Counts({ byStage, overdue, unassigned }: OutputOf<typeof countEpisodes>): ReactElement {
  const t = useText();
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const navigation = useNavigation();
  const mayAssign = useMayCall(updateEpisode);

  return (
    <Card>
      <Stack gap="none">
        <Text variant="secondary" color="muted">
          {t('inProduction')}
        </Text>
        <Inline spread wrap>
          <Text variant="figure">{formatNumber(sum(Object.values(byStage)))}</Text>
          <Inline wrap>
            <Trouble filter="overdue" count={overdue} />
            {mayAssign && <Trouble filter="unassigned" count={unassigned} />}
          </Inline>
        </Inline>
      </Stack>
      <Inline wrap align="stretch">
        {STAGES.map((stage) => (
          <Touchable
            key={stage}
            style={[styles.stage, { flexBasis: isTextLarge ? '45%' : '30%', backgroundColor: colors.canvas }]}
            onPress={() => navigation.navigate('Episodes', { stage })}
          >
            <Inline spread gap="xs">
              <Text variant="heading">{formatNumber(byStage[stage] ?? 0)}</Text>
              <Icon icon={STAGE_ICONS[stage]} color="accent" size={16} />
            </Inline>
            <Text variant="caption" color="muted">
              {t(STAGE_NAMES[stage])}
            </Text>
          </Touchable>
        ))}
      </Inline>
    </Card>
  );
}

export function ProductionCard(): ReactElement {
  return <QueryView query={useRead(countEpisodes, {})}>{(counts) => <Counts {...counts} />}</QueryView>;
}

const styles = StyleSheet.create({
  trouble: { paddingVertical: space.md },
  stage: { flexGrow: 1, padding: space.sm, borderRadius: radius.control },
});
