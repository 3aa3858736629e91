import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { createEpisodes } from '@studio/domain/episodes/endpoints';
import type { ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { Button, Screen } from '../../ui/index.ts';
import { EpisodeList } from './EpisodeList.tsx';
import type { EpisodeFilters } from './filters.ts';
import { episodesLink, newEpisodeLink } from './links.ts';
import { useText } from './text.ts';

export function EpisodesScreen({ route }: StaticScreenProps<EpisodeFilters>): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const mayCreate = useMayCall(createEpisodes);

  return (
    <Screen
      holdsList
      title={t(episodesLink.label)}
      footer={
        mayCreate && (
          <Button
            icon={newEpisodeLink.icon}
            label={t(newEpisodeLink.label)}
            onPress={() => newEpisodeLink.open(navigation)}
          />
        )
      }
    >
      <EpisodeList {...route.params} />
    </Screen>
  );
}
