import type { StaticScreenProps } from '@react-navigation/native';
import { trashEpisode, updateEpisode } from '@studio/domain/episodes/endpoints';
import type { Episode } from '@studio/domain/episodes/episode';
import { SEATS, STAGE_NAMES } from '@studio/domain/episodes/stages';
import type { ReactElement } from 'react';
import { useCall } from '../../api/queries.ts';
import { DateTimeField, FormScreen, TextField, useSavingForm } from '../../forms/index.ts';
import { useStack } from '../../navigation/useStack.ts';
import { ContractField } from '../contracts/ContractField.tsx';
import { TrashButton } from '../trash/TrashButton.tsx';
import { TeamFields } from './TeamFields.tsx';
import { useText } from './text.ts';

const THE_FORM_AND_ITS_EPISODE = 2;

function ifChanged<Value>(value: Value, original: Value): Value | undefined {
  return value === original ? undefined : value;
}

export function EditEpisodeScreen({ route }: StaticScreenProps<{ episode: Episode }>): ReactElement {
  const t = useText();
  const stack = useStack();
  const update = useCall(updateEpisode);
  const { id, clientId, contractId, title, dueAt, stage, team, completedAt, promoState } =
    route.params.episode;

  const form = useSavingForm({
    schema: updateEpisode.input,
    defaults: {
      episodeId: id,
      title,
      dueAt,
      contractId,
      team: Object.fromEntries(SEATS.map((seat) => [seat, team[seat]?.id])),
    },
    // What was not touched is left out, since a new stage or a confirmed shoot may have changed it meanwhile.
    save: (values) =>
      update({
        episodeId: id,
        title: ifChanged(values.title, title),
        dueAt: ifChanged(values.dueAt, dueAt),
        contractId: ifChanged(values.contractId, contractId),
        team: Object.fromEntries(SEATS.map((seat) => [seat, ifChanged(values.team?.[seat], team[seat]?.id)])),
      }),
    onSaved: stack.goBack,
  });
  const { control } = form;

  return (
    <FormScreen title={t('editEpisode')} form={form}>
      <TextField control={control} name="title" label={t('title')} />
      {!completedAt && (
        <DateTimeField
          control={control}
          name="dueAt"
          label={t('deadline', { stage: t(STAGE_NAMES[stage]) })}
        />
      )}
      <ContractField control={control} name="contractId" clientId={clientId} />
      <TeamFields control={control} nameOf={(seat) => `team.${seat}`} initial={team} />
      <TrashButton
        endpoint={trashEpisode}
        id={id}
        disabledBecause={promoState === 'running' ? t('stillPromoted') : undefined}
        onTrashed={() => stack.pop(THE_FORM_AND_ITS_EPISODE)}
      />
    </FormScreen>
  );
}
