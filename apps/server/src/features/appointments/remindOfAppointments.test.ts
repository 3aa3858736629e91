import { expect } from 'vitest';
import { addAppointment, baghdad } from '../../../test/builders/appointments.ts';
import { test } from '../../../test/companyTest.ts';
import { noticeKindsOf } from '../../../test/notifications.ts';
import type { Company, Person } from '../../../test/startCompany.ts';
import { remindOfAppointments } from './remindOfAppointments.ts';

function sweepAt(company: Company, time: string) {
  company.clock.set(baghdad(time));
  return company.runJob(remindOfAppointments.name);
}

async function remindersOf(person: Person) {
  return (await noticeKindsOf(person)).filter((kind) => kind === 'appointment_coming').length;
}

test('nobody is reminded more than 24 hours ahead', async ({ company }) => {
  const { client } = await addAppointment(company);

  await sweepAt(company, '01-11 10:59');

  expect(await remindersOf(client.login)).toBe(0);
});

test('the client and the photographer are reminded once', async ({ company }) => {
  const { client, photographer, confirm } = await addAppointment(company);
  await confirm();

  await sweepAt(company, '01-11 11:00');
  await sweepAt(company, '01-11 11:01');

  expect([await remindersOf(client.login), await remindersOf(photographer)]).toEqual([1, 1]);
});

test('operations is reminded while there is no photographer', async ({ company }) => {
  const { operations } = await addAppointment(company);

  await sweepAt(company, '01-11 11:00');

  expect(await remindersOf(operations)).toBe(1);
});

test('an appointment that moves is reminded of again', async ({ company }) => {
  const { client, confirm } = await addAppointment(company);
  await sweepAt(company, '01-11 11:00');
  await confirm({ startsAt: baghdad('01-14 09:00') });

  await sweepAt(company, '01-13 09:00');

  expect(await remindersOf(client.login)).toBe(2);
});
