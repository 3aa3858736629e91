import { cancelAppointment } from '@studio/domain/appointments/endpoints';
import { checkIn } from '@studio/domain/attendance/endpoints';
import { expect } from 'vitest';
import { addAppointment } from '../../../test/builders/appointments.ts';
import { openStudio, SIX_HUNDRED_METRES_AWAY } from '../../../test/builders/staff.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company, Person } from '../../../test/startCompany.ts';

async function onTheDayOfAShoot(company: Company) {
  const { setClock, worker } = await openStudio(company);
  const shoot = await addAppointment(company);
  await shoot.confirm({ location: { name: 'The showroom', place: SIX_HUNDRED_METRES_AWAY } });
  setClock('2027-01-12');
  return { ...shoot, colleague: worker };
}

async function checkInAtTheShoot(person: Person) {
  return (await person.call(checkIn, SIX_HUNDRED_METRES_AWAY)).outcome;
}

test("the place of the day's shoot counts for its photographer's check-in", async ({ company }) => {
  const { photographer } = await onTheDayOfAShoot(company);

  expect(await checkInAtTheShoot(photographer)).toBe('in_zone');
});

test("a shoot's place counts for nobody else", async ({ company }) => {
  const { colleague } = await onTheDayOfAShoot(company);

  expect(await checkInAtTheShoot(colleague)).toBe('out_of_zone');
});

test("a shoot's place does not count on the next day", async ({ company }) => {
  const { photographer } = await onTheDayOfAShoot(company);
  company.clock.advance({ days: 1 });

  expect(await checkInAtTheShoot(photographer)).toBe('out_of_zone');
});

test("a cancelled shoot's place does not count", async ({ company }) => {
  const { photographer, operations, appointmentId } = await onTheDayOfAShoot(company);
  await operations.call(cancelAppointment, { appointmentId });

  expect(await checkInAtTheShoot(photographer)).toBe('out_of_zone');
});
