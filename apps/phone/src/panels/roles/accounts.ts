import { attendanceLink } from '../../features/attendance/links.ts';
import { clientsLink } from '../../features/clients/links.ts';
import { dollarRatesLink } from '../../features/dollarRates/links.ts';
import { TodaysRates } from '../../features/dollarRates/TodaysRates.tsx';
import { expensesLink } from '../../features/expenses/links.ts';
import { TotalExpensesCard } from '../../features/expenses/TotalExpensesCard.tsx';
import { paymentsLink } from '../../features/payments/links.ts';
import { disputesLink, payrollLink, salariesLink } from '../../features/payroll/links.ts';
import { PayrollTasksCard } from '../../features/payroll/PayrollTasksCard.tsx';
import { receiptsLink } from '../../features/receipts/links.ts';
import { reportLinks } from '../../features/reports/links.ts';
import { AdvancesToPayOut } from '../../features/requests/homeCards.tsx';
import { advancesLink, requestsLink } from '../../features/requests/links.ts';
import { IncomeCard } from '../../features/subscribers/homeCards.tsx';
import { debtsLink, subscribersLink } from '../../features/subscribers/links.ts';
import { accountsTrashLink } from '../../features/trash/links.ts';
import type { Panel } from '../panel.ts';

export const accountsPanel: Panel = {
  lead: IncomeCard,
  shortcuts: [expensesLink, receiptsLink, debtsLink, dollarRatesLink],
  cards: [PayrollTasksCard, AdvancesToPayOut, TotalExpensesCard, TodaysRates],
  tasks: {
    menu: [
      {
        title: { en: 'Staff pay', ar: 'رواتب الموظفين' },
        links: [payrollLink, salariesLink, advancesLink, disputesLink, attendanceLink, requestsLink],
      },
      {
        title: { en: 'Client money', ar: 'حسابات العملاء' },
        links: [receiptsLink, paymentsLink, debtsLink, subscribersLink, clientsLink],
      },
      {
        title: { en: 'The books', ar: 'السجلات' },
        links: [expensesLink, dollarRatesLink, reportLinks.money, accountsTrashLink],
      },
    ],
  },
};
