import { ROLE_NAMES, STAFF_ROLES } from '@studio/domain/people/roles';
import { AT_THE_STUDIO } from '@studio/server/test/builders/staff';
import { waitFor } from '@testing-library/react-native/pure';
import { addDepartment, createLogin } from '../managing.ts';
import type { Phone } from '../phone.tsx';
import { putImageInGallery } from '../uploading.ts';
import { NAMES, type NewStudio } from './newStudio.ts';

const COORDINATES = `${AT_THE_STUDIO.lat}, ${AT_THE_STUDIO.lng}`;
const ROLES_TO_HIRE = STAFF_ROLES.filter((role) => role !== 'management');

async function nameTheCompany(phone: Phone) {
  await putImageInGallery(phone);

  await phone.tap(/Company name and stamp/);
  await phone.type('Company name', 'Sumer Studio');
  await phone.tap('Choose an image');
  await phone.seeLabelled('Stamp');
  await phone.tap('Save');
}

async function addTheZone(phone: Phone) {
  await phone.tap(/Zone and shift/);
  await phone.tap('Add a zone');
  await phone.type('Name', 'Studio');
  await phone.type('Centre', COORDINATES);
  await phone.tap('Save');
  await phone.see('9:00 AM to 5:00 PM · within 100 m');
  await phone.goBack();
}

async function setTheDollarRate(phone: Phone, { language }: NewStudio) {
  await phone.tap(/The dollar rate for sales/);
  await phone.tap('Departments');
  await addDepartment(phone, ROLE_NAMES.sales[language]);
  await phone.see('Sales');
  await phone.goBack();

  await phone.choose('Sales department', /Sales$/);
  await phone.tap(/Used for receipts and payments/);
  await phone.tap('Set a new rate');
  await phone.type('Dinars for $1', '1,480');
  await phone.tap('Save');
  await phone.see('From Sat 2 Jan');
  await phone.goBack();
  await phone.goBack();
}

async function hireEachRole(phone: Phone, { oneUsePasswords }: NewStudio) {
  await phone.tap(/Logins for your staff/);

  for (const role of ROLES_TO_HIRE) {
    await phone.tap('New login');
    await phone.tap(ROLE_NAMES[role].en);
    oneUsePasswords.set(role, await createLogin(phone, { name: NAMES[role], username: role }));
    await phone.tap('Done');
  }
  await phone.goBack();
}

async function setEachSalary(phone: Phone) {
  await phone.tap(/A salary for everyone/);

  for (const role of ROLES_TO_HIRE) {
    await phone.tap(new RegExp(NAMES[role]));
    await phone.tap('Set the salary');
    await phone.type('Monthly base', '624,000');
    if (role === 'sales') await phone.type('Commission, in percent', '5');
    await phone.tap('Save');
    await phone.see('From January 2027');
    await phone.goBack();
  }
  await phone.goBack();
}

async function placeTheStudio(phone: Phone) {
  await phone.tap(/The studio's location/);
  await phone.type("The studio's location", COORDINATES);
  await phone.tap('Save');
}

/** Twelve people are hired at 624,000 dinars each, and the dollar is 1,480. */
export async function setTheCompanyUp(studio: NewStudio) {
  await studio.turnOf('management', async (phone) => {
    await nameTheCompany(phone);
    await addTheZone(phone);
    await setTheDollarRate(phone, studio);
    await hireEachRole(phone, studio);
    await setEachSalary(phone);
    await placeTheStudio(phone);

    await phone.see('Home');
    await waitFor(() => expect(phone.screen.queryByText('Still to set up')).toBeNull());
  });
}
