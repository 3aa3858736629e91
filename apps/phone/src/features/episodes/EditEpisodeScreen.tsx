import type { StaticScreenProps } from '@react-navigation/native';
import { trashEpisode, updateEpisode } from '@studio/domain/episodes/endpoints';
import type { Episode } from '@studio/domain/episodes/episode';
import { SEATS, STAGE_NAMES } from '@studio/domain/episodes/stages';
import { ROLE_NAMES } from '@studio/domain/people/roles';
import type { ReactElement } from 'react';
import { useCall } from '../../api/queries.ts';
import { DateTimeField, FormScreen, TextField, useSavingForm } from '../../forms/index.ts';
import { useStack } from '../../navigation/useStack.ts';
import { Section } from '../../ui/index.ts';
import { ContractField } from '../contracts/ContractField.tsx';
import { StaffField } from '../people/StaffField.tsx';
import { TrashButton } from '../trash/TrashButton.tsx';
import { useText } from './text.ts';

const THE_FORM_AND_ITS_EPISODE = 2;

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
    // An untouched deadline is left out, since the episode may have entered another stage meanwhile.
    save: (values) => update({ ...values, dueAt: values.dueAt === dueAt ? undefined : values.dueAt }),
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
      <Section title={t('team')}>
        {SEATS.map((seat) => (
          <StaffField
            key={seat}
            control={control}
            name={`team.${seat}`}
            role={seat}
            optional
            initial={team[seat]}
            label={t(ROLE_NAMES[seat])}
          />
        ))}
      </Section>
      <TrashButton
        endpoint={trashEpisode}
        id={id}
        disabledBecause={promoState === 'running' ? t('stillPromoted') : undefined}
        onTrashed={() => stack.pop(THE_FORM_AND_ITS_EPISODE)}
      />
    </FormScreen>
  );
}
