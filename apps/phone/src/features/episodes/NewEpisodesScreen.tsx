import type { StaticScreenProps } from '@react-navigation/native';
import type { Named } from '@studio/domain/api/fields';
import { createEpisodes, getLastTeam, MAX_EPISODES_AT_ONCE } from '@studio/domain/episodes/endpoints';
import { SEATS } from '@studio/domain/episodes/stages';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useRead } from '../../api/queries.ts';
import { FormScreen, TextField, useNewId, useWriteForm } from '../../forms/index.ts';
import { useStack } from '../../navigation/useStack.ts';
import { Chip, Inline } from '../../ui/index.ts';
import { ClientField } from '../clients/ClientField.tsx';
import { ContractField } from '../contracts/ContractField.tsx';
import { newEpisodeLink } from './links.ts';
import { TeamFields } from './TeamFields.tsx';
import { useText } from './text.ts';

export function NewEpisodesScreen({ route }: StaticScreenProps<{ client?: Named }>): ReactElement {
  const t = useText();
  const stack = useStack();
  const { client } = route.params;

  const form = useWriteForm(createEpisodes, {
    defaults: { id: useNewId(), clientId: client?.id, titles: [''], team: {} },
    onSaved({ episodeIds: [episodeId, ...others] }) {
      if (episodeId && others.length === 0) stack.replace('Episode', { episodeId });
      else stack.replace('Episodes', { clientId: form.getValues('clientId'), stage: 'prep' });
    },
  });
  const { control, setValue, getFieldState } = form;
  const [clientId, titles] = useWatch({ control, name: ['clientId', 'titles'] });
  const lastTeam = useRead(getLastTeam, clientId ? { clientId } : null).data;

  // A contract that was chosen belongs to the client it was chosen for.
  useEffect(() => setValue('contractId', undefined), [clientId, setValue]);

  // The client's last team fills each seat that has not been chosen by hand.
  useEffect(() => {
    for (const seat of SEATS) {
      if (!getFieldState(`team.${seat}`).isDirty) setValue(`team.${seat}`, lastTeam?.[seat]?.id);
    }
  }, [lastTeam, getFieldState, setValue]);

  return (
    <FormScreen
      title={t(newEpisodeLink.label)}
      form={form}
      submitLabel={t('create', { count: titles.length })}
    >
      <ClientField control={control} name="clientId" initial={client} />

      {titles.map((_title, index) => (
        <TextField
          key={index}
          control={control}
          name={`titles.${index}`}
          label={titles.length > 1 ? t('numberedTitle', { number: index + 1 }) : t('title')}
        />
      ))}
      <Inline wrap>
        {titles.length < MAX_EPISODES_AT_ONCE && (
          <Chip icon={Plus} label={t('addAnother')} onPress={() => setValue('titles', [...titles, ''])} />
        )}
        {titles.length > 1 && (
          <Chip
            icon={Minus}
            label={t('removeLast')}
            onPress={() => setValue('titles', titles.slice(0, -1))}
          />
        )}
      </Inline>

      {clientId ? <ContractField control={control} name="contractId" clientId={clientId} /> : null}

      <TeamFields control={control} nameOf={(seat) => `team.${seat}`} initial={lastTeam} />
    </FormScreen>
  );
}
