import type { Files, LocalFile } from '@studio/phone/src/device/files.ts';
import type { PickDocument } from '@studio/phone/src/device/pickDocument.ts';

export function asLocalFile(blob: Blob): LocalFile {
  return { uri: URL.createObjectURL(blob), size: blob.size };
}

function chooseFiles(accept: string, limit: number): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple: limit > 1 });

  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []).slice(0, limit));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export async function pickFiles(accept: string, limit: number): Promise<LocalFile[]> {
  return (await chooseFiles(accept, limit)).map(asLocalFile);
}

export const pickDocument: PickDocument = async () => (await chooseFiles('', 1))[0];

// A reload of the page forgets these, where a phone keeps them.
const keptUris = new Map<string, string>();

export const files: Files = {
  async readChunk(uri, offset, length) {
    const part = await fetch(uri, { headers: { range: `bytes=${offset}-${offset + length - 1}` } });
    return part.bytes();
  },

  keep: async ({ uri }, name) => void keptUris.set(name, uri),
  keptUri: (name) => keptUris.get(name) ?? 'data:,',
  discard: (name) => void keptUris.delete(name),
};
