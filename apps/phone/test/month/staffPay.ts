import { AT_THE_STUDIO } from '@studio/server/test/builders/staff';
import { checkInFrom } from '../checkingIn.ts';
import { addSalesExpense, askForAdvance } from '../handlingMoney.ts';
import type { NewStudio } from './newStudio.ts';

/** A one-use password lasts three days, so those who have no work that soon use theirs now. */
export async function checkTheOfficeIn({ turnOf }: NewStudio) {
  for (const role of ['photographer', 'editor', 'publisher', 'marketing', 'hr', 'pr', 'guard'] as const) {
    await turnOf(role, async (phone) => {
      await checkInFrom(phone, AT_THE_STUDIO);
      await phone.see('In at 8:00 AM');
    });
  }
}

export async function designerArrivesLate({ turnOf }: NewStudio) {
  await turnOf('designer', async (phone) => {
    await checkInFrom(phone, AT_THE_STUDIO);
    await phone.see('12 min late');
  });
}

export async function payAnAdvanceAndAnExpense({ turnOf }: NewStudio) {
  await turnOf('designer', async (phone) => {
    await askForAdvance(phone, '100,000');
    await phone.see('Approved automatically');
  });

  await turnOf('accounts', async (phone) => {
    await addSalesExpense(phone, 'Lighting hire', '40,000');
    await phone.see(/Lighting hire/);
    await phone.goBack();

    await phone.tap(/^Assistant/);
    await phone.tap(/Rania Adel/);
    await phone.tap('Mark as paid out');
    await phone.see('Paid out');
  });
}

export async function disputeTheLateDeduction({ turnOf }: NewStudio) {
  await turnOf('designer', async (phone) => {
    await phone.tap(/^Assistant/);
    await phone.tap(/Your salary explanation is ready/);
    // A minute is 624,000 ÷ 26 working days ÷ 480, or 50 dinars. Only the fourth late arrival is charged.
    for (const text of ['−600 IQD', '−100,000 IQD', '523,400 IQD']) await phone.see(text);

    await phone.tap('Dispute this');
    await phone.tap('Late, Tue 5 Jan');
    await phone.type('What is wrong?', 'I was at the printer');
    await phone.tap('Send');
    await phone.see('Open');
  });
}

export async function payThePayrollThenUpholdTheDispute({ turnOf }: NewStudio) {
  await turnOf('accounts', async (phone) => {
    await phone.tap(/12 to pay/);
    // 12 × 624,000, plus 5% of the 2,400,000 that sales collected, less the advance and the late minutes.
    await phone.tap('Mark 7,507,400 IQD as paid');
    await phone.see('Paid 12');
    await phone.goBack();

    await phone.tap(/1 to answer/);
    await phone.tap('Answer');
    await phone.tap('Upheld');
    await phone.type('Your answer', 'The printer confirms it');
    await phone.tap('Send');
    await phone.see('Nothing yet');
  });
}
