import type { Team } from '@studio/domain/episodes/episode';
import { SEATS, type Seat } from '@studio/domain/episodes/stages';
import { ROLE_NAMES } from '@studio/domain/people/roles';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Section, Stack } from '../../ui/index.ts';
import { StaffField } from '../people/StaffField.tsx';
import { useText } from './text.ts';

interface TeamFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  nameOf(seat: Seat): FieldPath<Values>;
  /** The team that the form starts with, so that its names can be shown. */
  initial: Team | undefined;
}

export function TeamFields<Values extends FieldValues>({
  control,
  nameOf,
  initial,
}: TeamFieldsProps<Values>): ReactElement {
  const t = useText();

  return (
    <Section title={t('team')}>
      <Stack gap="lg">
        {SEATS.map((seat) => (
          <StaffField
            key={seat}
            control={control}
            name={nameOf(seat)}
            role={seat}
            optional
            initial={initial?.[seat]}
            label={t(ROLE_NAMES[seat])}
          />
        ))}
      </Stack>
    </Section>
  );
}
