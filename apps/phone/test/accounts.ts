import type { Company, Person } from '@studio/server/test/startCompany';
import { waitFor } from '@testing-library/react-native/pure';
import type { Phone } from './phone.tsx';

export function seeActiveAccount(phone: Phone, { name }: Person) {
  return phone.screen.findByRole('button', { name: 'Switch account', value: { text: name } });
}

export async function addAccount(phone: Phone, person: Person) {
  await phone.tap('Switch account');
  await phone.tap('Add an account');
  await phone.signIn(person);
  await seeActiveAccount(phone, person);
}

export async function switchAccount(phone: Phone, person: Person) {
  await phone.tap('Switch account');
  await phone.tap(new RegExp(person.name));
  await seeActiveAccount(phone, person);
}

/** All that the phone has stored for one account, as text. */
export function storedFor(phone: Phone, person: Person) {
  const entries = [...phone.device.storage.entries, ...phone.device.secrets.entries];
  return entries.filter(([key]) => key.includes(person.id)).join();
}

export function untilSavedOnPhone(phone: Phone, person: Person, text: string) {
  return waitFor(() => expect(storedFor(phone, person)).toContain(text));
}

export function untilPushRegistered(company: Company, person: Person) {
  return waitFor(() =>
    company.db
      .selectFrom('pushTokens')
      .select('token')
      .where('userId', '=', person.id)
      .executeTakeFirstOrThrow(),
  );
}
