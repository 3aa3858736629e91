import type { Company } from '@studio/server/test/startCompany';
import type { Phone } from './phone.tsx';

/** The gateway's result for the card page that the phone opened last. */
export function finishCardPage(company: Company, phone: Phone, result: 'paid' | 'failed') {
  const [url] = phone.device.openCardPage.mock.lastCall;
  company.services.paymentGateway.finish(url.split('/').at(-1), result);
}

export async function askForAdvance(phone: Phone, amount: string) {
  await phone.tap('Profile');
  await phone.tap('Leave and advances');
  await phone.tap('Ask for an advance');
  await phone.type('Amount', amount);
  await phone.tap('Send');
}

export async function addSalesExpense(phone: Phone, purpose: string, amount: string) {
  await phone.tap('Expenses');
  await phone.tap('Add an expense');
  await phone.type('What was it for?', purpose);
  await phone.type('Amount', amount);
  await phone.choose('Department', 'Sales');
  await phone.tap('Save');
}
