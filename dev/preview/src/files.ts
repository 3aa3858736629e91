import type { Files, LocalFile } from '@studio/phone/src/device/files.ts';

export function asLocalFile(blob: Blob): LocalFile {
  return { uri: URL.createObjectURL(blob), size: blob.size };
}

export function pickFiles(accept: string, limit: number): Promise<LocalFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple: limit > 1 });

  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? [], asLocalFile).slice(0, limit));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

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
