import { z } from 'zod';

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The output of every endpoint that exports an .xlsx file. */
export const spreadsheet = z.object({ fileName: z.string().regex(/^[\w-]+\.xlsx$/), base64: z.string() });
export type Spreadsheet = z.infer<typeof spreadsheet>;
