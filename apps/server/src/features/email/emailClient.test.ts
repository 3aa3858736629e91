import { expect } from 'vitest';
import { addClient } from '../../../test/builders/clients.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company } from '../../../test/startCompany.ts';
import { inTransaction, systemContext } from '../../context.ts';
import { emailClient } from './emailClient.ts';

const NOTICE = { subject: { en: 'Receipt', ar: 'وصل' }, body: { en: 'Thank you', ar: 'شكراً' } };

async function mailSentTo(company: Company, clientId: string) {
  await inTransaction(await systemContext(company.runtime), (context) =>
    emailClient(context, clientId, NOTICE),
  );
  await company.runQueuedJobs();
  return company.services.messageChannel.sent;
}

test("a notice is in the language of the client's login", async ({ company }) => {
  const client = await addClient(company, { email: 'hello@cafe.example' });

  expect(await mailSentTo(company, client.id)).toMatchObject([
    { to: 'hello@cafe.example', subject: 'Receipt', text: 'Thank you' },
  ]);
});

test('a notice is marked as automatic', async ({ company }) => {
  const client = await addClient(company, { email: 'hello@cafe.example' });

  expect(await mailSentTo(company, client.id)).toMatchObject([{ isAutomatic: true }]);
});

test('a client without an address is sent nothing', async ({ company }) => {
  const client = await addClient(company);

  expect(await mailSentTo(company, client.id)).toEqual([]);
});
