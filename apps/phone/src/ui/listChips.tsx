import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { defineText } from '../language/defineText.ts';
import { Chip, ChipStrip } from './choices.tsx';

export type Order = 'asc' | 'desc';

const useText = defineText({
  desc: { en: 'Newest first', ar: 'الأحدث أولاً' },
  asc: { en: 'Oldest first', ar: 'الأقدم أولاً' },
});

interface FilterChipsProps<Value> {
  choices: readonly Value[];
  labelOf: (choice: NoInfer<Value>) => string;
  value: Value;
  onChange: (choice: NoInfer<Value>) => void;
}

/** A strip of chips, of which one is chosen. */
export function FilterChips<Value extends string | undefined>({
  choices,
  labelOf,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <ChipStrip>
      {choices.map((choice) => (
        <Chip
          key={String(choice)}
          label={labelOf(choice)}
          isSelected={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </ChipStrip>
  );
}

export function OrderChip({ order, onChange }: { order: Order; onChange(order: Order): void }): ReactElement {
  const t = useText();

  return (
    <Chip label={t(order)} icon={ArrowUpDown} onPress={() => onChange(order === 'asc' ? 'desc' : 'asc')} />
  );
}
