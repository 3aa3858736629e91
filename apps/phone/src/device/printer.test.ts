import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { printer } from './printer.ts';

const mockMove = jest.fn();

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: async () => ({ uri: 'file:///cache/Print/1.pdf' }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...parts) => ({ uri: parts.join('/'), move: (target) => mockMove(parts[0], target.uri) })),
}));

test("a shared PDF is named after the document's number", async () => {
  await printer.sharePdf('<p>Receipt</p>', 'R-2027-0001');

  expect(mockMove).toHaveBeenCalledWith('file:///cache/Print/1.pdf', 'file:///cache/R-2027-0001.pdf');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/R-2027-0001.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('closing the print dialog is no failure', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(printer.print('<p>Receipt</p>')).resolves.toBeUndefined();
});

test('a failure to print is passed on', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('No printer'));

  await expect(printer.print('<p>Receipt</p>')).rejects.toThrow('No printer');
});
