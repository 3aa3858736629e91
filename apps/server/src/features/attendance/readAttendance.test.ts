import { findAttendanceDay, getAttendanceMonth } from '@studio/domain/attendance/endpoints';
import { listNotifications } from '@studio/domain/notifications/endpoints';
import { expect } from 'vitest';
import { JANUARY, openStudio } from '../../../test/builders/staff.ts';
import { test } from '../../../test/companyTest.ts';

test.for([
  { time: '16:59', lastFinishedDay: '2027-01-02' },
  { time: '17:00', lastFinishedDay: '2027-01-03' },
])(
  'at $time on the 3rd, the last finished shift is that of $lastFinishedDay',
  async ({ time, lastFinishedDay }, { company }) => {
    const { hr, userId, setClock } = await openStudio(company);

    setClock('2027-01-03', time);

    expect(await hr.call(getAttendanceMonth, { userId, month: JANUARY })).toMatchObject({ lastFinishedDay });
  },
);

test("a colleague cannot look up the day of another's late warning", async ({ company }) => {
  const { worker, sales, arrive } = await openStudio(company);
  await arrive('2027-01-03', 25);
  const [{ refId }] = (await worker.call(listNotifications, { feed: 'assistant' })).items;

  await expect(sales.call(findAttendanceDay, { refId })).rejects.toMatchObject({ code: 'not_found' });
});
