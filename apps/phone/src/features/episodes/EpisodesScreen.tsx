import type { StaticScreenProps } from '@react-navigation/native';
import { createEpisodes } from '@studio/domain/episodes/endpoints';
import type { ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { LinkButton } from '../../navigation/LinkButton.tsx';
import { Screen } from '../../ui/index.ts';
import { EpisodeList } from './EpisodeList.tsx';
import type { EpisodeFilters } from './filters.ts';
import { episodesLink, newEpisodeLink } from './links.ts';
import { useText } from './text.ts';

export function EpisodesScreen({ route }: StaticScreenProps<EpisodeFilters>): ReactElement {
  const t = useText();
  const mayCreate = useMayCall(createEpisodes);

  return (
    <Screen
      holdsList
      title={t(episodesLink.label)}
      footer={mayCreate && <LinkButton link={newEpisodeLink} />}
    >
      <EpisodeList {...route.params} />
    </Screen>
  );
}
