import { randomUUID } from 'node:crypto';
import { cancelAppointment } from '@studio/domain/appointments/endpoints';
import {
  addGuest,
  listGuests,
  markGuestServed,
  removeGuest,
  updateGuest,
} from '@studio/domain/hospitality/endpoints';
import { logVisitor, removeVisitor, renameVisitor } from '@studio/domain/visitors/endpoints';
import { expect } from 'vitest';
import { addAppointment, baghdad } from '../../../test/builders/appointments.ts';
import { addClient } from '../../../test/builders/clients.ts';
import { test } from '../../../test/companyTest.ts';
import type { Person } from '../../../test/startCompany.ts';

const DELEGATION = { name: 'Chamber of Commerce', at: baghdad('01-12 12:00'), partySize: 4 };

async function guestsOn(day: string, reader: Person) {
  return (await reader.call(listGuests, { day })).items;
}

test('a confirmed shoot at the studio lists its client', async ({ company }) => {
  const { confirm, operations, client, startsAt } = await addAppointment(company);

  await confirm();

  expect(await guestsOn('2027-01-12', operations)).toMatchObject([
    { name: client.name, at: startsAt, servedAt: null },
  ]);
});

test('a shoot elsewhere brings no guest', async ({ company }) => {
  const { confirm, operations } = await addAppointment(company);

  await confirm({ location: { name: 'The showroom', place: { lat: 33.31, lng: 44.35 } } });

  expect(await guestsOn('2027-01-12', operations)).toEqual([]);
});

test('what PR filled in moves with a postponed shoot', async ({ company }) => {
  const pr = await company.hire('pr');
  const { appointmentId, confirm, askToMove, approveMove } = await addAppointment(company);
  await confirm();
  await pr.call(updateGuest, { id: appointmentId, ...DELEGATION, refreshments: 'Tea' });

  await askToMove(baghdad('01-14 09:00'));
  await approveMove(baghdad('01-14 09:00'));

  expect(await guestsOn('2027-01-14', pr)).toMatchObject([{ partySize: 4, refreshments: 'Tea' }]);
});

test('cancelling the shoot takes its guest off the list', async ({ company }) => {
  const { appointmentId, confirm, operations } = await addAppointment(company);
  await confirm();

  await operations.call(cancelAppointment, { appointmentId });

  expect(await guestsOn('2027-01-12', operations)).toEqual([]);
});

test('a visitor is listed once, under their corrected name', async ({ company }) => {
  const guard = await company.hire('guard');
  const { id } = await guard.call(logVisitor, { id: randomUUID(), name: 'Ahmd', hasNoCamera: true });

  await guard.call(renameVisitor, { visitorId: id, name: 'Ahmed' });

  expect(await guestsOn('2027-01-10', await company.hire('pr'))).toMatchObject([
    { name: 'Ahmed', source: 'visitor' },
  ]);
});

test("correcting a visitor's name does not put them back on the list", async ({ company }) => {
  const guard = await company.hire('guard');
  const pr = await company.hire('pr');
  const { id } = await guard.call(logVisitor, { id: randomUUID(), name: 'Ahmd', hasNoCamera: true });
  await pr.call(removeGuest, { id });

  await guard.call(renameVisitor, { visitorId: id, name: 'Ahmed' });

  expect(await guestsOn('2027-01-10', pr)).toEqual([]);
});

test('a visitor whom the guard removes leaves the list', async ({ company }) => {
  const guard = await company.hire('guard');
  const { id } = await guard.call(logVisitor, { id: randomUUID(), name: 'Ahmed', hasNoCamera: true });

  await guard.call(removeVisitor, { visitorId: id });

  expect(await guestsOn('2027-01-10', await company.hire('pr'))).toEqual([]);
});

test('serving a guest records the time', async ({ company }) => {
  const pr = await company.hire('pr');
  const { id } = await pr.call(addGuest, { id: randomUUID(), ...DELEGATION });

  await pr.call(markGuestServed, { id, isServed: true });

  expect(await guestsOn('2027-01-12', pr)).toMatchObject([{ servedAt: company.clock.now() }]);
});

test('a guest can be taken off the list', async ({ company }) => {
  const pr = await company.hire('pr');
  const { id } = await pr.call(addGuest, { id: randomUUID(), ...DELEGATION });

  await pr.call(removeGuest, { id });

  expect(await guestsOn('2027-01-12', pr)).toEqual([]);
});

test('a client cannot be the host', async ({ company }) => {
  const pr = await company.hire('pr');
  const { login } = await addClient(company);

  const attempt = pr.call(addGuest, { id: randomUUID(), ...DELEGATION, hostId: login.id });

  await expect(attempt).rejects.toMatchObject({ code: 'host_not_staff' });
});
