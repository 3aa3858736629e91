import { posix } from 'node:path';
import { strFromU8, type Unzipped } from 'fflate';
import { SaxesParser } from 'saxes';

const BUILT_IN_DOLLAR_FORMATS = ['5', '6', '7', '8', '42', '44'];
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

type Attributes = Record<string, string | undefined>;

/** The attributes of each `parent/child` element in one part of the workbook. */
function elementsAt(path: string, part: Uint8Array | undefined): Attributes[] {
  const found: Attributes[] = [];
  const open: string[] = [];
  const parser = new SaxesParser();

  parser.on('opentag', ({ name, attributes }) => {
    const localName = name.slice(name.indexOf(':') + 1);
    if (`${open.at(-1)}/${localName}` === path) found.push({ ...attributes });
    open.push(localName);
  });
  parser.on('closetag', () => open.pop());

  if (part) parser.write(strFromU8(part)).close();
  return found;
}

/** What a number format prints beside the digits: `[$€-407]#,##0.00` and `0.00 "€"` both give "€". */
function unitOfFormat(formatCode: string): string {
  const [forPositiveNumbers = ''] = formatCode.split(';');

  return forPositiveNumbers
    .replace(/\[\$([^\]-]*)[^\]]*\]/g, '$1')
    .replace(/\[[^\]]*\]|[_*].|General|[0#?][0#?,.]*(?:E[+-]0+)?|["\\@]/gi, '')
    .trim();
}

function unitsByStyle(styles: Uint8Array | undefined): string[] {
  const units = new Map<string | undefined, string>(BUILT_IN_DOLLAR_FORMATS.map((id) => [id, '$']));
  for (const { numFmtId, formatCode = '' } of elementsAt('numFmts/numFmt', styles)) {
    units.set(numFmtId, unitOfFormat(formatCode));
  }

  return elementsAt('cellXfs/xf', styles).map(({ numFmtId }) => units.get(numFmtId) ?? '');
}

function partOfSheet(parts: Unzipped, sheetName: string): Uint8Array | undefined {
  const sheet = elementsAt('sheets/sheet', parts['xl/workbook.xml']).find(({ name }) => name === sheetName);
  const links = elementsAt('Relationships/Relationship', parts['xl/_rels/workbook.xml.rels']);
  const target = links.find(({ Id }) => Id === sheet?.['r:id'])?.Target ?? '';

  return parts[posix.resolve('/xl', target).slice(1)];
}

/** 0 is "A", and 26 is "AA". */
export function columnLetters(column: number): string {
  const letter = ALPHABET.charAt(column % ALPHABET.length);
  return column < ALPHABET.length ? letter : columnLetters(Math.floor(column / ALPHABET.length) - 1) + letter;
}

/** "A" gives 1, and "AA" 27. */
export function columnCountTo(letters: string): number {
  return [...letters].reduce((count, letter) => count * ALPHABET.length + ALPHABET.indexOf(letter) + 1, 0);
}

/**
 * Typing "$400" into Excel stores 400 and puts the "$" in the cell's format, which read-excel-file drops.
 * This finds those units, by cell address, so that such a price is not taken for dinars.
 */
export function unitsByAddress(parts: Unzipped, sheetName: string): Map<string | undefined, string> {
  const units = unitsByStyle(parts['xl/styles.xml']);
  const found = new Map<string | undefined, string>();
  if (units.every((unit) => unit === '')) return found;

  for (const { r: address, s: style = '0' } of elementsAt('row/c', partOfSheet(parts, sheetName))) {
    const unit = units[Number(style)];
    if (unit) found.set(address, unit);
  }
  return found;
}
