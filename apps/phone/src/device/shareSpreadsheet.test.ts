import { XLSX_TYPE } from '@studio/domain/spreadsheets/spreadsheet';
import { shareAsync } from 'expo-sharing';
import { shareSpreadsheet } from './shareSpreadsheet.ts';

const mockWrite = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...parts) => ({ uri: parts.join('/'), write: mockWrite })),
}));

test('a spreadsheet is decoded into the cache and shared under its own name', async () => {
  await shareSpreadsheet({ fileName: 'payroll-2027-01.xlsx', base64: 'UEsDBA==' });

  expect(mockWrite).toHaveBeenCalledWith('UEsDBA==', { encoding: 'base64' });
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/payroll-2027-01.xlsx',
    expect.objectContaining({ mimeType: XLSX_TYPE }),
  );
});
