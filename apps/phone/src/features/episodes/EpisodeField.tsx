import type { Named } from '@studio/domain/api/fields';
import { MAX_PAGE_SIZE } from '@studio/domain/api/paging';
import { listEpisodes } from '@studio/domain/episodes/endpoints';
import { useEffect, useRef, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useRead } from '../../api/queries.ts';
import type { FieldProps } from '../../forms/Field.tsx';
import { ChoiceField } from '../../forms/index.ts';
import { QueryView, useCommonText } from '../../ui/index.ts';
import { useText } from './text.ts';

interface EpisodeFieldProps<Values extends FieldValues> extends Pick<FieldProps<Values>, 'control' | 'name'> {
  clientId: string;
  /** The episode that the form starts with, which is offered even when it is complete. */
  initial?: Named;
}

/** Picks one of a client's open episodes, or none. Its value is the episode's id, or null. */
export function EpisodeField<Values extends FieldValues>({
  control,
  name,
  clientId,
  initial,
}: EpisodeFieldProps<Values>): ReactElement {
  const t = useText();
  const common = useCommonText();
  const { value, onChange } = useController({ control, name }).field;
  const chosenFor = useRef(clientId);

  // An episode that was chosen belongs to the client it was chosen for.
  useEffect(() => {
    if (chosenFor.current !== clientId) onChange(null);
    chosenFor.current = clientId;
  }, [clientId, onChange]);

  return (
    <QueryView query={useRead(listEpisodes, { clientId, limit: MAX_PAGE_SIZE })} skeletonRows={1}>
      {({ items }) => {
        const choices = items.map(({ id, title }) => ({ value: id, label: title }));
        if (initial && initial.id === value && !items.some(({ id }) => id === value))
          choices.push({ value: initial.id, label: initial.name });

        return (
          <ChoiceField
            control={control}
            name={name}
            optional
            label={t('episode')}
            choices={[{ value: null, label: common('none') }, ...choices]}
          />
        );
      }}
    </QueryView>
  );
}
