import { File } from 'expo-file-system';
import { pickDocument } from './pickDocument.ts';

jest.mock('expo-file-system', () => ({ File: { pickFileAsync: jest.fn() } }));

function pickerGives(result: object | null) {
  (File.pickFileAsync as jest.Mock).mockResolvedValue({ result });
}

test('a picked file comes with its name and its bytes', async () => {
  pickerGives({ name: 'primary:Download/prices.csv', size: 2, bytes: async () => Uint8Array.of(1, 2) });

  const picked = await pickDocument();

  expect([picked?.name, await picked?.bytes()]).toEqual(['prices.csv', Uint8Array.of(1, 2)]);
});

test("a document's number is not passed off as its name", async () => {
  pickerGives({ name: 'msf:31', size: 2 });

  expect((await pickDocument())?.name).toBe('');
});

test('backing out picks nothing', async () => {
  pickerGives(null);

  expect(await pickDocument()).toBeUndefined();
});
