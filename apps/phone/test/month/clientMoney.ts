import { receiveEmail } from '@studio/server/test/builders/leads';
import { write } from '../chatting.ts';
import { finishCardPage } from '../handlingMoney.ts';
import { createLogin } from '../managing.ts';
import type { Phone } from '../phone.tsx';
import { signOn } from '../signaturePad.ts';
import { NAMES, type NewStudio } from './newStudio.ts';

async function payByCard(phone: Phone, { company }: NewStudio) {
  phone.device.openCardPage.mockImplementationOnce(async () => finishCardPage(company, phone, 'paid'));

  await phone.tap('Pay by card');
  await phone.see('The gateway has confirmed this payment.');
}

export async function turnALeadIntoAClient({ company, oneUsePasswords, turnOf }: NewStudio) {
  await receiveEmail(company);

  await turnOf('sales', async (phone) => {
    await phone.tap(/Rana Aziz/);
    await write(phone, 'Eight reels are 1,200,000 dinars');
    await phone.tap('Make client');
    await phone.type('Name', 'Dijla Café');
    await phone.type('Phone', '0770 123 4567');
    await phone.tap('Save');
    await phone.see('No contract has been signed yet.');
  });

  await turnOf('management', async (phone) => {
    await phone.tap('People');
    await phone.tap('Clients');
    await phone.tap('New login');
    await phone.choose('Belongs to', 'Dijla Café');
    oneUsePasswords.set('client', await createLogin(phone, { name: NAMES.client, username: 'client' }));
  });
}

export async function signTheContract({ turnOf }: NewStudio) {
  await turnOf('operations', async (phone) => {
    await phone.tap('New contract');
    await phone.choose('Client', 'Dijla Café');
    await phone.type('Amount', '1,200,000');
    await phone.type('Number of posts', '8');
    await signOn(phone, 'Client’s signature');
    await phone.tap('Save');
    await phone.see('Production contract');
  });
}

export async function takeADepositInDollars({ turnOf }: NewStudio) {
  await turnOf('sales', async (phone) => {
    await phone.tap('New receipt');
    await phone.choose('Client', 'Dijla Café');
    await phone.tap('USD');
    await phone.type('Amount', '500');
    await signOn(phone, 'Client’s signature');
    await signOn(phone, 'Salesperson’s signature');
    await phone.tap('Issue the receipt');
    await phone.seeLabelled('Company stamp');
  });
}

export async function payTheRestAndThePromotion(studio: NewStudio) {
  await studio.turnOf('client', async (phone) => {
    // 1,200,000 less $500 at 1,480.
    await phone.tap(/460,000 IQD is still due/);
    await phone.tap(/Remaining balance/);
    await payByCard(phone, studio);
    await phone.goBack();

    await phone.tap('Pay');
    await phone.tap(/Promotion/);
    await phone.type('Amount', '150,000');
    await payByCard(phone, studio);
  });
}

export async function renewFromTheReminder(studio: NewStudio) {
  await studio.turnOf('client', async (phone) => {
    await phone.tap(/^Notifications/);
    await phone.tap(/Subscription ending soon/);
    await phone.see('Until Mon 1 Feb');
    await phone.tap('Pay');
    await phone.tap(/Renewal/);
    await payByCard(phone, studio);
    await phone.goBack();

    for (const text of ['Until Mon 1 Mar', 'Paid in full', '1 of 16']) await phone.see(text);
  });
}
