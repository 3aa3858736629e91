import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import {
  created,
  fileBytes,
  id,
  instant,
  longText,
  named,
  noInput,
  noOutput,
  searchText,
  shortText,
} from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { spreadsheet } from '../spreadsheets/spreadsheet.ts';
import { deletion } from '../trash/endpoints.ts';
import { MAX_PRICE_FILE_BYTES, priceChange, priceProblem, priceRanges, priceRow } from './prices.ts';

const MAX_FILE_NAME_LENGTH = 255;
const KEEPERS = ['pr', 'management'] as const;
const READERS = [...KEEPERS, 'sales', 'operations', 'marketing'] as const;

const oneProgram = z.object({ programId: id });
const programFields = z.object({ id, name: shortText, description: longText.default('') });

const priceFile = z.object({
  fileName: z.string(),
  ranges: priceRanges,
  confirmedByName: z.string(),
  confirmedAt: instant,
});
export type PriceFile = z.infer<typeof priceFile>;

const program = named.extend({ description: z.string(), priceFile: priceFile.nullable() });
export type Program = z.infer<typeof program>;

const priceAnalysis = z.object({
  rows: z.array(priceRow),
  problems: z.array(priceProblem),
  ranges: priceRanges,
  /** Null when there is no earlier file to compare with. */
  changes: z.array(priceChange).nullable(),
  /** Further sheets that also hold prices. Only the first such sheet is read. */
  unreadSheets: z.array(z.string()),
});
export type PriceAnalysis = z.infer<typeof priceAnalysis>;

export const listPrograms = endpoint({
  method: 'GET',
  path: '/programs',
  summary: 'List the shows and packages that the studio sells, by name',
  roles: READERS,
  topics: ['programs'],
  input: pageRequest.extend({ search: searchText }),
  output: pageOf(program),
});

export const getProgram = endpoint({
  method: 'GET',
  path: '/programs/:programId',
  summary: 'Read one program, with the figures of its latest price file',
  roles: READERS,
  topics: ['programs'],
  input: oneProgram,
  output: program,
});

export const getLastPricedProgram = endpoint({
  method: 'GET',
  path: '/price-files/latest',
  summary: 'Read the program whose price file was confirmed last',
  roles: READERS,
  topics: ['programs'],
  input: noInput,
  output: z.object({ program: program.nullable() }),
});

export const createProgram = endpoint({
  method: 'POST',
  path: '/programs',
  summary: 'Add a program',
  roles: KEEPERS,
  topics: ['programs'],
  input: programFields,
  output: created,
});

export const updateProgram = endpoint({
  method: 'PUT',
  path: '/programs/:id',
  summary: "Change a program's name or description",
  roles: KEEPERS,
  topics: ['programs'],
  input: programFields,
  output: noOutput,
});

export const trashProgram = endpoint({
  method: 'POST',
  path: '/programs/:id/trash',
  summary: "Move a program to management's trash",
  roles: KEEPERS,
  topics: ['programs', 'trash'],
  input: deletion,
  output: noOutput,
});

export const analysePriceFile = endpoint({
  method: 'POST',
  path: '/price-files',
  summary:
    "Read a CSV or xlsx price file and store nothing. With a program, compare it with that program's last",
  roles: KEEPERS,
  topics: [],
  maxFileBytes: MAX_PRICE_FILE_BYTES,
  input: z.object({ file: fileBytes, programId: id.optional() }),
  output: priceAnalysis,
});

export const confirmPriceFile = endpoint({
  method: 'POST',
  path: '/programs/:programId/price-files',
  summary: "Make a file's readable rows the program's prices",
  roles: KEEPERS,
  topics: ['programs'],
  maxFileBytes: MAX_PRICE_FILE_BYTES,
  input: oneProgram.extend({
    id,
    file: fileBytes,
    fileName: z.string().trim().max(MAX_FILE_NAME_LENGTH).default(''),
  }),
  output: created,
});

export const listPrices = endpoint({
  method: 'GET',
  path: '/programs/:programId/prices',
  summary: "List a program's prices, in the order of its file",
  roles: READERS,
  topics: ['programs'],
  input: pageRequest.extend({ programId: id, search: searchText }),
  output: pageOf(priceRow.extend({ id: z.int() })),
});

export const exportPrices = endpoint({
  method: 'GET',
  path: '/programs/:programId/prices/export',
  summary: "Export a program's prices, in a form that can be uploaded again",
  roles: READERS,
  topics: [],
  input: oneProgram,
  output: spreadsheet,
});
