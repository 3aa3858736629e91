import type { Named } from '@studio/domain/api/fields';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { PickedField, type Labelling } from './Field.tsx';
import { PickerSheet, type PickerSource } from './PickerSheet.tsx';

interface PickerProps<Input extends z.ZodObject> extends Labelling, PickerSource<Input> {
  chosen: Named | null | undefined;
  error?: string;
  onPick(choice: Named): void;
  onClear?(): void;
}

/** A field that opens a list of named records. In a form, use `PickerField`. */
export function Picker<Input extends z.ZodObject>({
  endpoint,
  filters,
  emptyHint,
  chosen,
  onPick,
  onClear,
  ...field
}: PickerProps<Input>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickedField {...field} icon={ChevronDown} shown={chosen?.name} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet
          title={field.label}
          endpoint={endpoint}
          filters={filters}
          emptyHint={emptyHint}
          chosenId={chosen?.id}
          onPick={onPick}
          onClear={onClear}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
