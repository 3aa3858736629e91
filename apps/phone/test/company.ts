import type { Company } from '@studio/server/test/startCompany';
import { afterThisTest } from './cleanUps.ts';

/** The real server with an empty company, for the length of one test. */
export async function startCompany(otherServices = {}): Promise<Company> {
  const company = await globalThis.outside.startCompany(otherServices);
  afterThisTest(company.stop);
  return company;
}
