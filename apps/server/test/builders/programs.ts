import { randomUUID } from 'node:crypto';
import { confirmPriceFile, createProgram, listPrices } from '@studio/domain/programs/endpoints';
import type { Company } from '../startCompany.ts';

export function csv(...lines: string[]) {
  return new Uint8Array(Buffer.from(lines.join('\n')));
}

/** A program with no prices yet. */
export async function addProgram(company: Company) {
  const pr = await company.hire('pr');
  const { id: programId } = await pr.call(createProgram, { id: randomUUID(), name: 'Morning show' });

  return {
    pr,
    programId,
    confirm: (file: Uint8Array<ArrayBuffer>, id = randomUUID()) =>
      pr.call(confirmPriceFile, { id, programId, file, fileName: 'prices.csv' }),
    prices: async () => (await pr.call(listPrices, { programId })).items,
  };
}
