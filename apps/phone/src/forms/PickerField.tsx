import type { Endpoint } from '@studio/domain/api/endpoint';
import type { Named } from '@studio/domain/api/fields';
import type { Page } from '@studio/domain/api/paging';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useList } from '../api/queries.ts';
import {
  Avatar,
  Button,
  EmptyState,
  Icon,
  QueryList,
  Row,
  SearchBar,
  Sheet,
  useCommonText,
} from '../ui/index.ts';
import { PickedField, type FieldProps } from './Field.tsx';

interface Source<Input extends z.ZodObject> {
  /** A list that takes `search`, and whose items have a name. */
  endpoint: Endpoint<Input, z.ZodType<Page<Named>>>;
  filters: z.input<Input>;
  /** Says who can add one, when there is none to pick. */
  emptyHint?: string;
}

interface PickerSheetProps<Input extends z.ZodObject> extends Source<Input> {
  title: string;
  chosenId?: string | null;
  onPick(choice: Named): void;
  onClear?(): void;
  onClose(): void;
}

export function PickerSheet<Input extends z.ZodObject>({
  endpoint,
  filters,
  emptyHint,
  title,
  chosenId,
  onPick,
  onClear,
  onClose,
}: PickerSheetProps<Input>): ReactElement {
  const t = useCommonText();
  const [search, setSearch] = useState<string>();
  const choices = useList(endpoint, { ...filters, search });

  return (
    <Sheet title={title} onClose={onClose} holdsList>
      <QueryList
        query={choices}
        header={
          <>
            <SearchBar onSearch={setSearch} />
            {onClear && <Button look="secondary" label={t('none')} onPress={onClear} />}
          </>
        }
        empty={search ? <EmptyState title={t('nothingFound')} /> : <EmptyState hint={emptyHint} />}
        renderRow={(choice) => (
          <Row
            title={choice.name}
            leading={<Avatar name={choice.name} />}
            trailing={choice.id === chosenId && <Icon icon={Check} color="accent" />}
            onPress={() => onPick(choice)}
          />
        )}
      />
    </Sheet>
  );
}

interface PickerFieldProps<Values extends FieldValues, Input extends z.ZodObject>
  extends FieldProps<Values>, Source<Input> {
  /** The record that the form starts with, so that its name can be shown. */
  initial?: Named | null;
}

/** Picks a person, a client or any other named record. Its value is that record's id. */
export function PickerField<Values extends FieldValues, Input extends z.ZodObject>({
  control,
  name,
  label,
  hint,
  optional,
  initial,
  ...source
}: PickerFieldProps<Values, Input>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [picked, setPicked] = useState<Named | null>(null);
  const shown = [picked, initial].find((choice) => choice?.id === field.value)?.name;

  function pick(choice: Named | null): void {
    setIsOpen(false);
    setPicked(choice);
    field.onChange(choice?.id ?? null);
  }

  return (
    <>
      <PickedField
        label={label}
        hint={hint}
        optional={optional}
        icon={ChevronDown}
        shown={shown}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          {...source}
          title={label}
          chosenId={field.value}
          onPick={pick}
          onClear={optional && field.value ? () => pick(null) : undefined}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
