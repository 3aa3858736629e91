import { randomUUID } from 'node:crypto';
import { decideRequest, getRequest, reopenRequest, requestAdvance } from '@studio/domain/requests/endpoints';
import { expect } from 'vitest';
import { dinars } from '../../../test/builders/clientMoney.ts';
import { openStudio, type Studio } from '../../../test/builders/staff.ts';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';

const OVER_THE_LIMIT = dinars(400_000);

async function reject({ manager }: Studio, { id: requestId }: { id: string }) {
  await manager.call(decideRequest, { requestId, verdict: 'rejected', note: 'Not this month' });
  return { requestId };
}

async function rejectThirdException(studio: Studio) {
  await studio.askException('2027-01-03');
  await studio.askException('2027-01-04');
  return reject(studio, await studio.askException('2027-01-05', '09:20'));
}

test('a reopened request waits for a decision again', async ({ company }) => {
  const studio = await openStudio(company);
  const request = await reject(studio, await studio.askAdvance(OVER_THE_LIMIT));

  await studio.manager.call(reopenRequest, request);

  expect(await studio.worker.call(getRequest, request)).toMatchObject({
    verdict: 'referred',
    decidedBy: null,
    decisionNote: null,
  });
});

test('the person is told that their request is open again', async ({ company }) => {
  const studio = await openStudio(company);
  const request = await reject(studio, await studio.askAdvance(OVER_THE_LIMIT));

  await studio.manager.call(reopenRequest, request);

  expect(await noticeKindsOf(studio.worker, 'assistant')).toEqual(['verdict', 'request_decided', 'verdict']);
});

test('an exception that is approved days later checks the person in as of when they asked', async ({
  company,
}) => {
  const studio = await openStudio(company);
  const request = await rejectThirdException(studio);
  studio.setClock('2027-01-10');

  await studio.manager.call(reopenRequest, request);
  await studio.manager.call(decideRequest, { ...request, verdict: 'approved' });

  expect(await studio.dayOfWork('2027-01-05')).toMatchObject({ source: 'exception', lateMinutes: 20 });
});

test('an approved request cannot be reopened', async ({ company }) => {
  const { manager, askLeave } = await openStudio(company);
  const { id: requestId } = await askLeave('2027-01-10');

  await expect(manager.call(reopenRequest, { requestId })).rejects.toMatchObject({ code: 'not_rejected' });
});

test('leave cannot be reopened over days that were granted since', async ({ company }) => {
  const studio = await openStudio(company);
  const request = await reject(studio, await studio.askLeave('2027-01-10', '2027-02-20'));
  await studio.askLeave('2027-01-10');

  await expect(studio.manager.call(reopenRequest, request)).rejects.toMatchObject({ code: 'leave_overlaps' });
});

test('an exception cannot be reopened beside another for the same day', async ({ company }) => {
  const studio = await openStudio(company);
  const request = await rejectThirdException(studio);
  await studio.askException('2027-01-05', '11:00');

  await expect(studio.manager.call(reopenRequest, request)).rejects.toMatchObject({
    code: 'exception_replaced',
  });
});

test('a manager cannot reopen their own request', async ({ company }) => {
  const studio = await openStudio(company);
  const deputy = await company.hire('management');
  const request = await reject(
    studio,
    await deputy.call(requestAdvance, { id: randomUUID(), advance: OVER_THE_LIMIT }),
  );

  await expect(deputy.call(reopenRequest, request)).rejects.toMatchObject({ code: 'own_record' });
});
