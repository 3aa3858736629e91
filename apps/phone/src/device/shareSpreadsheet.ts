import { XLSX_TYPE, type Spreadsheet } from '@studio/domain/spreadsheets/spreadsheet';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the system's share sheet with the file. */
export type ShareSpreadsheet = (spreadsheet: Spreadsheet) => Promise<void>;

export const shareSpreadsheet: ShareSpreadsheet = async ({ fileName, base64 }) => {
  const file = new File(Paths.cache, fileName);

  await file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: XLSX_TYPE, UTI: 'org.openxmlformats.spreadsheetml.sheet' });
};
