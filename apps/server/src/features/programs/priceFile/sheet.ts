import { foldForSearch } from '@studio/domain/language/search';

/** A workbook's number, with whatever its format prints beside the digits, such as "$". */
export interface NumberCell {
  number: number;
  unit: string;
}

export type Cell = string | NumberCell;

export interface SheetRow {
  /** From 1, counting empty rows too. */
  number: number;
  cells: Cell[];
}

/** It holds no empty row. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export function textOf(cell: Cell | undefined = ''): string {
  const text = typeof cell === 'string' ? cell : `${cell.number} ${cell.unit}`;
  return text.replace(/\s+/g, ' ').trim();
}

export function lineOf({ cells }: SheetRow): string {
  return cells.map(textOf).join(' ').trim();
}

export function hasContent({ cells }: SheetRow): boolean {
  return cells.some((cell) => textOf(cell) !== '');
}

/** Folded, and without the Arabic article: "السعر بالدولار" gives "سعر" and "دولار", "priceUSD" "price" and "usd". */
export function wordsOf(text: string): string[] {
  const folded = foldForSearch(text.replace(/([a-z])([A-Z])/g, '$1 $2')).replaceAll('.', '');
  return (folded.match(/\p{L}+|\p{Sc}|\d+/gu) ?? []).map((word) => word.replace(/^ب?ال(?=..)/, ''));
}
