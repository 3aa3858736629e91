import type { Endpoint } from '@studio/domain/api/endpoint';
import type { Named } from '@studio/domain/api/fields';
import type { Page } from '@studio/domain/api/paging';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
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

export interface PickerSource<Input extends z.ZodObject> {
  /** A list that takes `search`, and whose items have a name. */
  endpoint: Endpoint<Input, z.ZodType<Page<Named>>>;
  filters: z.input<Input>;
  /** Says who can add one, when there is none to pick. */
  emptyHint?: string;
}

interface PickerSheetProps<Input extends z.ZodObject> extends PickerSource<Input> {
  title: string;
  chosenId?: string | null;
  onPick(choice: Named): void;
  onClear?(): void;
  onClose(): void;
}

/** Closes itself once something is picked. */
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

  function pick(choice: Named): void {
    onClose();
    onPick(choice);
  }

  function clear(): void {
    onClose();
    onClear?.();
  }

  return (
    <Sheet title={title} onClose={onClose} holdsList>
      <QueryList
        query={choices}
        header={
          <>
            <SearchBar onSearch={setSearch} />
            {onClear && <Button look="secondary" label={t('none')} onPress={clear} />}
          </>
        }
        empty={<EmptyState hint={emptyHint} />}
        isFiltered={Boolean(search)}
        renderRow={(choice) => (
          <Row
            title={choice.name}
            leading={<Avatar name={choice.name} />}
            trailing={choice.id === chosenId && <Icon icon={Check} color="accent" />}
            onPress={() => pick(choice)}
          />
        )}
      />
    </Sheet>
  );
}
