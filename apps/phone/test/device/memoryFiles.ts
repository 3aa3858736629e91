import { randomUUID } from 'node:crypto';

export function memoryFiles() {
  const contents = new Map<string, Uint8Array>();

  return {
    /** Puts a file on the phone, for a picker to return. */
    add(bytes: Uint8Array) {
      const uri = `file:///${randomUUID()}`;
      contents.set(uri, bytes);
      return { uri, size: bytes.length };
    },

    readChunk: async (uri: string, offset: number, length: number) =>
      contents.get(uri).subarray(offset, offset + length),

    keep: async ({ uri }: { uri: string }, name: string) => void contents.set(name, contents.get(uri)),
    keptNames: () => [...contents.keys()].filter((name) => !name.startsWith('file:')),
    keptUri: (name: string) => name,
    discard: (name: string) => void contents.delete(name),
  };
}
