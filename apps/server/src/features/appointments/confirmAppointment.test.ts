import {
  cancelAppointment,
  getAppointment,
  listAppointments,
  listUnpreparedEpisodes,
} from '@studio/domain/appointments/endpoints';
import { getEpisode } from '@studio/domain/episodes/endpoints';
import type { Stage } from '@studio/domain/episodes/stages';
import { finishPreparation } from '@studio/domain/episodes/steps';
import { expect } from 'vitest';
import { addAppointment, baghdad } from '../../../test/builders/appointments.ts';
import { addClient } from '../../../test/builders/clients.ts';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';
import type { Company } from '../../../test/startCompany.ts';

const SHOWROOM = { name: 'The showroom', place: { lat: 33.31, lng: 44.35 } };
const SHOOT_END = baghdad('01-12 13:00');

async function withLinkedEpisode(company: Company, stage: Stage) {
  const { episodeId, client, preparer } = await addEpisode(company, { stage });
  const shoot = await addAppointment(company, { client });
  await shoot.confirm({ episodeIds: [episodeId] });

  return { ...shoot, episodeId, preparer, episode: () => shoot.operations.call(getEpisode, { episodeId }) };
}

test('the place is the studio unless another is given', async ({ company }) => {
  await company.db.updateTable('bookingSettings').set({ studioLat: 33.3, studioLng: 44.4 }).execute();
  const { confirm, read } = await addAppointment(company);

  await confirm();

  expect(await read()).toMatchObject({
    status: 'confirmed',
    placeName: null,
    place: { lat: 33.3, lng: 44.4 },
  });
});

test('confirming twice tells the client and the photographer once', async ({ company }) => {
  const { confirm, client, photographer } = await addAppointment(company);

  await confirm();
  await confirm();

  expect(await noticeKindsOf(client.login)).toEqual(['appointment_confirmed']);
  expect(await noticeKindsOf(photographer)).toEqual(['shoot_assigned']);
});

test('the client is mailed the time and the place', async ({ company }) => {
  const { confirm } = await addAppointment(company, {
    client: await addClient(company, { email: 'hello@cafe.example' }),
  });

  await confirm({ location: SHOWROOM });
  await company.runQueuedJobs();

  expect(company.services.messageChannel.sent).toMatchObject([
    {
      to: 'hello@cafe.example',
      text: expect.stringContaining('Tue 12 Jan 2027, 11:00 AM\nThe showroom\nhttps://'),
    },
  ]);
});

test('of two overlapping custom times confirmed at once, one is refused', async ({ company }) => {
  const first = await addAppointment(company, { startsAt: baghdad('01-12 10:00'), isCustom: true });
  const second = await addAppointment(company, { startsAt: baghdad('01-12 10:30'), isCustom: true });

  const results = await Promise.allSettled([first.confirm(), second.confirm()]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'slot_taken' } },
  ]);
});

test('only a photographer can be given the shoot', async ({ company }) => {
  const { confirm, operations } = await addAppointment(company);

  await expect(confirm({ photographerId: operations.id })).rejects.toMatchObject({ code: 'wrong_role' });
});

test('a photographer who is replaced no longer sees the shoot', async ({ company }) => {
  const { confirm, photographer } = await addAppointment(company);
  await confirm();

  await confirm({ photographerId: (await company.hire('photographer')).id });

  expect((await photographer.call(listAppointments)).items).toEqual([]);
});

test('a cancelled appointment cannot be confirmed', async ({ company }) => {
  const { appointmentId, client, confirm } = await addAppointment(company);
  await client.login.call(cancelAppointment, { appointmentId });

  await expect(confirm()).rejects.toMatchObject({ code: 'appointment_changed' });
});

test("a linked episode's filming is due at the shoot's end", async ({ company }) => {
  const { episode } = await withLinkedEpisode(company, 'filming');

  expect((await episode()).dueAt).toBe(SHOOT_END);
});

test("a linked episode takes the shoot's photographer", async ({ company }) => {
  const { episode, photographer } = await withLinkedEpisode(company, 'prep');

  expect((await episode()).team.photographer?.id).toBe(photographer.id);
});

test("an episode that enters filming later is due at its shoot's end", async ({ company }) => {
  const { episode, episodeId, preparer } = await withLinkedEpisode(company, 'prep');

  await preparer.call(finishPreparation, { episodeId });

  expect((await episode()).dueAt).toBe(SHOOT_END);
});

test('the filming deadline moves with a postponed shoot', async ({ company }) => {
  const { episode, askToMove, approveMove } = await withLinkedEpisode(company, 'filming');

  await askToMove(baghdad('01-14 09:00'));
  await approveMove(baghdad('01-14 09:00'));

  expect((await episode()).dueAt).toBe(baghdad('01-14 11:00'));
});

test('the preparer sees when an unprepared episode will be shot', async ({ company }) => {
  const { preparer, episodeId, startsAt } = await withLinkedEpisode(company, 'prep');

  expect((await preparer.call(listUnpreparedEpisodes)).items).toMatchObject([
    { id: episodeId, shootAt: startsAt },
  ]);
});

test('cancelling releases the episodes', async ({ company }) => {
  const { appointmentId, client, preparer } = await withLinkedEpisode(company, 'prep');

  await client.login.call(cancelAppointment, { appointmentId });

  expect((await preparer.call(listUnpreparedEpisodes)).items).toEqual([]);
});

test('sales sees the appointment without its episodes', async ({ company }) => {
  const { appointmentId, read } = await withLinkedEpisode(company, 'prep');
  const sales = await company.hire('sales');

  expect((await read()).episodes).toHaveLength(1);
  expect((await sales.call(getAppointment, { appointmentId })).episodes).toEqual([]);
});

test('an episode that was already filmed cannot be linked', async ({ company }) => {
  await expect(withLinkedEpisode(company, 'editing')).rejects.toMatchObject({
    code: 'episode_already_filmed',
  });
});

test("another client's episode cannot be linked", async ({ company }) => {
  const { episodeId } = await addEpisode(company);
  const { confirm } = await addAppointment(company);

  await expect(confirm({ episodeIds: [episodeId] })).rejects.toMatchObject({ code: 'not_found' });
});
