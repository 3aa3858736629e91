import { clientsLink } from '../../features/clients/links.ts';
import { dollarRatesLink } from '../../features/dollarRates/links.ts';
import { TodaysRates } from '../../features/dollarRates/TodaysRates.tsx';
import { paymentsLink } from '../../features/payments/links.ts';
import { receiptsLink } from '../../features/receipts/links.ts';
import { debtsLink, subscribersLink } from '../../features/subscribers/links.ts';
import { IncomeCard } from '../../features/subscribers/moneyCards.tsx';
import { accountsTrashLink } from '../../features/trash/links.ts';
import type { Panel } from '../panel.ts';

export const accountsPanel: Panel = {
  lead: IncomeCard,
  shortcuts: [receiptsLink, paymentsLink, debtsLink, dollarRatesLink],
  cards: [TodaysRates],
  tasks: {
    menu: [
      {
        title: { en: 'Client money', ar: 'حسابات العملاء' },
        links: [receiptsLink, paymentsLink, debtsLink, subscribersLink, clientsLink],
      },
      { title: { en: 'The books', ar: 'السجلات' }, links: [dollarRatesLink, accountsTrashLink] },
    ],
  },
};
