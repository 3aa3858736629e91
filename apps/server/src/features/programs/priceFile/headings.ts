import { withoutCurrency } from './currencies.ts';
import { textOf, wordsOf, type SheetRow } from './sheet.ts';

/** How many rows with something in them may come before the headings. */
export const MAX_ROWS_ABOVE_HEADINGS = 50;

/** For each column, the words that surely head it, and then those that may. */
const HEADING_WORDS = {
  name: [
    'name اسم',
    'item product service program programme package بند ماده منتج خدمه برنامج باقه صنف',
    'names items products services programs packages title description بيان وصف تفاصيل',
  ],
  price: ['price prices سعر اسعار', 'cost amount rate fee كلفه تكلفه مبلغ قيمه ثمن'],
  currency: ['currency عمله'],
};

const OTHER_SUBJECTS = 'id code no number client customer supplier vendor رمز كود رقم عميل زبون مورد'.split(
  ' ',
);

/** Such as "Item code" or "Client name", under which there are no items' names. */
function headsSomethingElse(words: string[]): boolean {
  return words.some((word) => OTHER_SUBJECTS.includes(word));
}

/** The columns that fit best. A heading that is the word alone beats one that only has the word in it. */
export function columnsHeaded(kind: keyof typeof HEADING_WORDS, row: SheetRow): number[] {
  const taken = kind === 'price' ? [] : columnsHeaded('price', row);
  const headings = row.cells
    .map((cell, column) => ({ column, words: wordsOf(textOf(cell)) }))
    .filter(
      ({ column, words }) => !taken.includes(column) && !(kind === 'name' && headsSomethingElse(words)),
    );

  for (const list of HEADING_WORDS[kind]) {
    const wanted = list.split(' ');
    const fitting = headings.filter(({ words }) => words.some((word) => wanted.includes(word)));
    const exact = fitting.filter(({ words }) => withoutCurrency(words).length === 1);

    if (fitting.length > 0) return (exact.length > 0 ? exact : fitting).map(({ column }) => column);
  }
  return [];
}

export function rowsWithPriceHeading(rows: SheetRow[]): SheetRow[] {
  return rows.slice(0, MAX_ROWS_ABOVE_HEADINGS + 1).filter((row) => columnsHeaded('price', row).length > 0);
}

function wordsInPriceHeading(row: SheetRow): number {
  const [column = 0] = columnsHeaded('price', row);
  return withoutCurrency(wordsOf(textOf(row.cells[column]))).length;
}

/** A title can name both columns too, as in "Our programs, prices for 2027", but it takes more words. */
export function findHeadingRow(rows: SheetRow[]): SheetRow | undefined {
  return rowsWithPriceHeading(rows)
    .filter((row) => columnsHeaded('name', row).length > 0)
    .sort((first, second) => wordsInPriceHeading(first) - wordsInPriceHeading(second))[0];
}
