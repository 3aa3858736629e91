import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { getEpisode, updateEpisode } from '@studio/domain/episodes/endpoints';
import type { Episode } from '@studio/domain/episodes/episode';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, type ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import { Badge, IconButton, Inline, QueryView, Screen, Stack, Text } from '../../ui/index.ts';
import { ClientChats } from '../chat/ClientChats.tsx';
import { EpisodeDesigns } from '../designTasks/EpisodeDesigns.tsx';
import { NotesSection } from '../notes/NotesSection.tsx';
import { PrivateNotesSection } from '../notes/private/PrivateNotesSection.tsx';
import { SocialLinks } from '../platformAccounts/SocialLinks.tsx';
import { AskQuestionChip } from '../quickQuestions/AskQuestionChip.tsx';
import { useText } from './text.ts';
import { Timeline } from './timeline/Timeline.tsx';

function Heading({ episode }: { episode: Episode }): ReactElement {
  const t = useText();

  return (
    <Stack gap="none">
      <Text variant="title" role="heading">
        {episode.title}
      </Text>
      <Inline wrap>
        <Text color="muted">{episode.clientName}</Text>
        {episode.completedAt ? <Badge tone="success" label={t('completed')} /> : null}
      </Inline>
    </Stack>
  );
}

function EditButton({ episode }: { episode: Episode }): ReactElement {
  const t = useText();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={Pencil}
      label={t('editEpisode')}
      onPress={() => navigation.navigate('EditEpisode', { episode })}
    />
  );
}

export function EpisodeScreen({ route }: StaticScreenProps<{ episodeId: string }>): ReactElement {
  const t = useText();
  const mayEdit = useMayCall(updateEpisode);
  const query = useRead(getEpisode, route.params);
  const currentStage = useRef(null);

  return (
    <Screen
      key={route.params.episodeId}
      opensAt={currentStage}
      title={query.data?.title ?? t('episode')}
      headerAction={mayEdit && query.data && <EditButton episode={query.data} />}
    >
      <QueryView query={query} skeletonRows={6}>
        {(episode) => (
          <>
            <Heading episode={episode} />
            <ClientChats clientId={episode.clientId}>
              <AskQuestionChip episode={episode} />
            </ClientChats>
            <SocialLinks clientId={episode.clientId} />
            <Timeline episode={episode} currentStageRef={currentStage} />
            <EpisodeDesigns episode={episode} />
            <NotesSection clientId={episode.clientId} episodeId={episode.id} />
            <PrivateNotesSection clientId={episode.clientId} episodeId={episode.id} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
