import type { Phone } from './phone.tsx';

const ONE_USE_PASSWORD = /\w{4}-\w{4}-\w{4}/;

/** Finishes the form for a new login, and returns the one-use password that management is shown. */
export async function createLogin(phone: Phone, { name, username }: { name: string; username: string }) {
  await phone.type('Full name', name);
  await phone.type('Username', username);
  await phone.tap('Create login');

  const [password] = ONE_USE_PASSWORD.exec((await phone.see(ONE_USE_PASSWORD)).children.join(''));
  return password;
}

export async function addDepartment(phone: Phone, name: string) {
  await phone.tap('New department');
  await phone.type('Department name', name);
  await phone.tap('Save');
}
