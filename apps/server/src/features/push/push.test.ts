import { chooseLanguage } from '@studio/domain/auth/endpoints';
import { finishPreparation } from '@studio/domain/episodes/steps';
import { setLoginActive } from '@studio/domain/people/endpoints';
import { registerPushToken } from '@studio/domain/push/endpoints';
import { expect } from 'vitest';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company } from '../../../test/startCompany.ts';
import { checkPushReceipts } from './checkPushReceipts.ts';

const token = 'ExponentPushToken[phone]';

/** Finishing preparation notifies both the photographer and the client. */
async function photographerWithPhone(company: Company) {
  const { episodeId, preparer, photographer, client } = await addEpisode(company, { title: 'Oud night' });
  await photographer.call(registerPushToken, { token });

  return { episodeId, photographer, client, advance: () => preparer.call(finishPreparation, { episodeId }) };
}

function storedTokens(company: Company) {
  return company.db.selectFrom('pushTokens').select('token').execute();
}

test('a notification is pushed with what the phone needs to open it', async ({ company }) => {
  const { episodeId, photographer, advance } = await photographerWithPhone(company);

  await advance();
  await company.runQueuedJobs();

  expect(company.services.push.sent).toEqual([
    {
      to: token,
      title: 'Moved to Filming',
      body: 'Oud night',
      data: { accountKey: photographer.id, kind: 'stage_advanced', refId: episodeId },
    },
  ]);
});

test("a push is in its recipient's language", async ({ company }) => {
  const { photographer, advance } = await photographerWithPhone(company);
  await photographer.call(chooseLanguage, { language: 'ar' });

  await advance();
  await company.runQueuedJobs();

  expect(company.services.push.sent).toMatchObject([{ title: 'انتقلت إلى مرحلة التصوير' }]);
});

test('two accounts on one phone get a push each', async ({ company }) => {
  const { photographer, client, advance } = await photographerWithPhone(company);
  await client.login.call(registerPushToken, { token });

  await advance();
  await company.runQueuedJobs();

  expect(company.services.push.sent.map((push) => push.data.accountKey).sort()).toEqual(
    [photographer.id, client.login.id].sort(),
  );
});

test('deactivation stops a push that is already queued', async ({ company }) => {
  const manager = await company.hire('management');
  const { photographer, advance } = await photographerWithPhone(company);
  await advance();

  await manager.call(setLoginActive, { userId: photographer.id, active: false });
  await company.runQueuedJobs();

  expect(company.services.push.sent).toEqual([]);
});

test("a phone's new token replaces its old one", async ({ company }) => {
  const { photographer } = await photographerWithPhone(company);

  await photographer.call(registerPushToken, { token: 'ExponentPushToken[new]' });

  expect(await storedTokens(company)).toEqual([{ token: 'ExponentPushToken[new]' }]);
});

test('a dead token is deleted for every account on the phone', async ({ company }) => {
  const { advance } = await photographerWithPhone(company);
  await (await company.hire('guard')).call(registerPushToken, { token });
  company.services.push.failures.set(token, 'dead');

  await advance();
  await company.runQueuedJobs();

  expect(await storedTokens(company)).toEqual([]);
});

test('any other failure keeps the token', async ({ company }) => {
  const { advance } = await photographerWithPhone(company);
  company.services.push.failures.set(token, 'failed');

  await advance();
  await company.runQueuedJobs();

  expect(await storedTokens(company)).toEqual([{ token }]);
});

test('a token that a receipt reports dead is deleted', async ({ company }) => {
  const { advance } = await photographerWithPhone(company);
  await advance();
  await company.runQueuedJobs();
  company.services.push.failures.set(token, 'dead');

  company.clock.advance({ minutes: 15 });
  await company.runJob(checkPushReceipts.name);

  expect(await storedTokens(company)).toEqual([]);
});

test('after a busy service, the retry sends only what had not gone', async ({ company }) => {
  const { client, advance } = await photographerWithPhone(company);
  await client.login.call(registerPushToken, { token: 'ExponentPushToken[client]' });
  await advance();
  const [job] = await company.runtime.queue.findJobs('send-pushes');
  company.services.push.failures.set(token, 'busy');
  await expect(company.runQueuedJobs()).rejects.toThrow('busy');

  company.services.push.failures.clear();
  await company.runtime.queue.send(job.name, job.data);
  await company.runQueuedJobs();

  expect(company.services.push.sent.map((push) => push.to)).toEqual(['ExponentPushToken[client]', token]);
});
