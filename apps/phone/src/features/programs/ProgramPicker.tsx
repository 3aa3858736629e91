import type { Named } from '@studio/domain/api/fields';
import { listPrograms } from '@studio/domain/programs/endpoints';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { PickedField } from '../../forms/Field.tsx';
import { PickerSheet } from '../../forms/PickerField.tsx';
import { useText } from './text.ts';

interface ProgramPickerProps {
  chosen: Named | undefined;
  onPick(program: Named): void;
}

export function ProgramPicker({ chosen, onPick }: ProgramPickerProps): ReactElement {
  const t = useText();
  const [isOpen, setIsOpen] = useState(false);

  function pick(program: Named): void {
    setIsOpen(false);
    onPick(program);
  }

  return (
    <>
      <PickedField
        label={t('program')}
        icon={ChevronDown}
        shown={chosen?.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('program')}
          endpoint={listPrograms}
          filters={{}}
          emptyHint={t('addProgramFirst')}
          chosenId={chosen?.id}
          onPick={pick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
