import type { LucideIcon } from 'lucide-react-native';
import { Fragment, type ReactElement } from 'react';
import { RowGroup } from './Card.tsx';
import { IconTile } from './Icon.tsx';
import { QueryView, type ShownQuery } from './QueryView.tsx';
import { Row } from './Row.tsx';
import type { Tone } from './theme.ts';

interface ShortListProps<Item> {
  query: ShownQuery<{ items: Item[] }>;
  /** Narrows or reorders what was read. */
  pick?(items: Item[]): Item[];
  renderRow(item: Item): ReactElement;
  empty: ReactElement;
  skeletonRows?: number;
}

/** One read's rows in a card, for a part of a page such as Home. A list that pages is a `QueryList`. */
export function ShortList<Item extends { id: string }>({
  query,
  pick = (items) => items,
  renderRow,
  empty,
  skeletonRows,
}: ShortListProps<Item>): ReactElement {
  function renderRows(items: Item[]): ReactElement | ReactElement[] {
    if (items.length === 0) return empty;
    return items.map((item) => <Fragment key={item.id}>{renderRow(item)}</Fragment>);
  }

  return (
    <QueryView query={query} skeletonRows={skeletonRows}>
      {({ items }) => <RowGroup>{renderRows(pick(items))}</RowGroup>}
    </QueryView>
  );
}

interface EmptyRowProps {
  title: string;
  icon: LucideIcon;
  tone?: Tone;
}

/** Says in one line that a short list is empty. */
export function EmptyRow({ title, icon, tone = 'muted' }: EmptyRowProps): ReactElement {
  return <Row title={title} leading={<IconTile icon={icon} tone={tone} />} />;
}
