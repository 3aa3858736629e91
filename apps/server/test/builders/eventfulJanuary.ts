import type { Company } from '../startCompany.ts';
import { dinars } from './clientMoney.ts';
import { JANUARY, openStudio } from './staff.ts';

export const DAY_ABSENT = '2027-01-09';

export async function eventfulJanuary(company: Company) {
  const studio = await openStudio(company, dinars(1_200_000));

  await studio.arriveLate(JANUARY, { 3: 5, 4: 5, 5: 5, 10: 37 });
  await studio.grantOvertime('2027-01-05', 300);
  await studio.rule(DAY_ABSENT, 'absent');
  await studio.adjustPay(JANUARY, 'bonus', dinars(50_000));
  await studio.adjustPay(JANUARY, 'deduction', dinars(10_000));
  await studio.takeAdvance(dinars(240_000));
  return studio;
}
