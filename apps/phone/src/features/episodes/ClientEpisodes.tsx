import { useNavigation } from '@react-navigation/native';
import type { Named } from '@studio/domain/api/fields';
import type { ReactElement } from 'react';
import { Button } from '../../ui/index.ts';
import { EpisodeSection } from './EpisodeSection.tsx';
import { episodesLink, newEpisodeLink } from './links.ts';
import { useText } from './text.ts';

export function ClientEpisodes({ client }: { client: Named }): ReactElement {
  const t = useText();
  const navigation = useNavigation();

  return (
    <>
      <EpisodeSection title={t(episodesLink.label)} filters={{ clientId: client.id }} />
      <Button
        look="secondary"
        icon={newEpisodeLink.icon}
        label={t(newEpisodeLink.label)}
        onPress={() => navigation.navigate('NewEpisodes', { client })}
      />
    </>
  );
}
