import { useNavigation } from '@react-navigation/native';
import { listDesignTasks, requestDesign } from '@studio/domain/designTasks/endpoints';
import type { Episode } from '@studio/domain/episodes/episode';
import type { ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import { Button, QueryView, RowGroup, Section } from '../../ui/index.ts';
import { DesignTaskRow } from './DesignTaskRow.tsx';
import { designTasksLink } from './links.ts';
import { useText } from './text.ts';

/** Shows nothing to a role that may not request designs. */
export function EpisodeDesigns({
  episode: { id, title, clientId, clientName },
}: {
  episode: Episode;
}): ReactElement | null {
  const t = useText();
  const navigation = useNavigation();
  const mayRequest = useMayCall(requestDesign);
  const query = useRead(listDesignTasks, mayRequest ? { episodeId: id } : null);
  if (!mayRequest) return null;

  const subject = { clientId, clientName, episodeId: id, episodeTitle: title };

  return (
    <Section title={t('designs')}>
      <QueryView query={query} skeletonRows={1}>
        {({ items }) =>
          items.length > 0 && (
            <RowGroup>
              {items.map((task) => (
                <DesignTaskRow key={task.id} task={task} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      <Button
        look="secondary"
        icon={designTasksLink.icon}
        label={t('request')}
        onPress={() => navigation.navigate('DesignTaskForm', { subject })}
      />
    </Section>
  );
}
