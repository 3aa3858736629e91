import { useNavigation } from '@react-navigation/native';
import type { EpisodeSummary } from '@studio/domain/episodes/episode';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/index.ts';
import { openQuestionsLink } from './links.ts';
import { useText } from './text.ts';
import { useQuestionsOf } from './useQuestionsOf.ts';

/** Shows only to a client, and only at a stage that has questions. */
export function AskQuestionChip({
  episode: { id, stage },
}: {
  episode: EpisodeSummary;
}): ReactElement | null {
  const t = useText();
  const navigation = useNavigation();
  const { data } = useQuestionsOf(stage);
  if (!data?.items.length) return null;

  return (
    <Chip
      icon={openQuestionsLink.icon}
      label={t('ask')}
      onPress={() => navigation.navigate('AskQuestion', { episodeId: id, stage })}
    />
  );
}
