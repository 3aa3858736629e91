import { currentContract } from '@studio/domain/contracts/term';
import { getSubscription } from '@studio/domain/subscribers/endpoints';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useToday } from '../../accounts/clock.ts';
import { useRead } from '../../api/queries.ts';
import { Field, type FieldProps } from '../../forms/Field.tsx';
import { Chip, Inline } from '../../ui/index.ts';
import { useText } from './text.ts';

interface ContractFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  'control' | 'name'
> {
  clientId: string;
}

/** Which contract an episode counts toward. Null is none, and no value at all is the current one. */
export function ContractField<Values extends FieldValues>({
  control,
  name,
  clientId,
}: ContractFieldProps<Values>): ReactElement | null {
  const t = useText();
  const today = useToday();
  const { field } = useController({ control, name });
  const contracts = useRead(getSubscription, { clientId }).data?.contracts ?? [];

  const standing = contracts.filter((contract) => !contract.voidedAt);
  const chosenId = field.value === undefined ? currentContract(standing, today)?.id : field.value;
  if (standing.length === 0) return null;

  return (
    <Field label={t('contract')}>
      <Inline wrap>
        {[...standing, { id: null, number: t('noContract') }].map(({ id, number }) => (
          <Chip key={number} label={number} isSelected={id === chosenId} onPress={() => field.onChange(id)} />
        ))}
      </Inline>
    </Field>
  );
}
