import { Platform } from 'react-native';
import * as clientMoney from '../month/clientMoney.ts';
import { setTheCompanyUp } from '../month/dayOne.ts';
import { openNewStudio } from '../month/newStudio.ts';
import * as production from '../month/production.ts';
import * as staffPay from '../month/staffPay.ts';
import { film, prepare, publishAndPromote } from '../producing.ts';

// Some thirty sign-ins, with room for a busy machine.
jest.setTimeout(600_000);

const language = Platform.OS === 'android' ? 'ar' : 'en';

test(`a new studio runs its first month through the screens alone, and the figures add up (${language})`, async () => {
  const studio = await openNewStudio(language);
  const { turnOf, waitUntil } = studio;

  await setTheCompanyUp(studio);
  await staffPay.checkTheOfficeIn(studio);

  await waitUntil('01-02 09:12');
  await staffPay.designerArrivesLate(studio);
  await clientMoney.turnALeadIntoAClient(studio);
  await clientMoney.signTheContract(studio);
  await clientMoney.takeADepositInDollars(studio);
  await production.bookTheShoot(studio);

  await waitUntil('01-03 09:12');
  await staffPay.designerArrivesLate(studio);
  await turnOf('preparer', prepare);

  await waitUntil('01-04 09:12');
  await staffPay.designerArrivesLate(studio);
  await staffPay.payAnAdvanceAndAnExpense(studio);

  await waitUntil('01-05 09:12');
  await staffPay.designerArrivesLate(studio);
  await turnOf('photographer', film);

  await waitUntil('01-07 14:00');
  await production.editAndRevise(studio);
  await clientMoney.payTheRestAndThePromotion(studio);
  await turnOf('publisher', publishAndPromote);

  await waitUntil('01-14 11:00');
  await production.reportTheResults(studio);

  await waitUntil('01-27 11:00');
  await clientMoney.renewFromTheReminder(studio);

  await waitUntil('02-02 11:00');
  await staffPay.disputeTheLateDeduction(studio);

  await waitUntil('02-03 11:00');
  await staffPay.payThePayrollThenUpholdTheDispute(studio);

  // January's payslip was already paid, so the 600 dinars come back on February's.
  await turnOf('designer', async (phone) => {
    await phone.tap('Profile');
    await phone.tap('Salary card');
    await phone.see('624,600 IQD');
  });

  await turnOf('management', async (phone) => {
    await phone.tap(/Collected this month/);
    await phone.tap('Previous month');
    // The contract, its renewal and the promotion came in, and the lighting hire went out.
    for (const figure of ['2,550,000 IQD', '40,000 IQD', '2,510,000 IQD']) await phone.see(figure);
  });
});
