import { randomUUID } from 'node:crypto';
import type { RequestOf } from '@studio/domain/api/endpoint';
import { STAMP_UPLOAD } from '@studio/domain/company/endpoints';
import { getContract, signContract } from '@studio/domain/contracts/endpoints';
import { addRate, chooseSalesDepartment } from '@studio/domain/dollarRates/endpoints';
import type { Money } from '@studio/domain/money/money';
import { recheckPayment, startPayment } from '@studio/domain/payments/endpoints';
import { issueReceipt } from '@studio/domain/receipts/endpoints';
import type { Company } from '../startCompany.ts';
import { addClient } from './clients.ts';

export const SIGNATURE = 'M40,200L120,60L200,200L320,80';

export const dinars = (amount: number): Money => ({ amount, currency: 'IQD' });
export const dollars = (amount: number): Money => ({ amount: Math.round(amount * 100), currency: 'USD' });

/** All that taking money needs: the company's name and stamp, a sales rate of 1,480, and the staff. */
export async function openOffice(company: Company) {
  const { db } = company;
  const operations = await company.hire('operations');
  const sales = await company.hire('sales');
  const accounts = await company.hire('accounts');
  const stampId = randomUUID();
  const departmentId = randomUUID();

  const stamp = {
    id: stampId,
    ownerId: accounts.id,
    purpose: STAMP_UPLOAD,
    size: 1,
    createdAt: company.clock.now(),
  };
  await db.insertInto('media').values(stamp).execute();
  await db.updateTable('company').set({ name: 'Sumer Studio', stampId }).execute();
  await db
    .insertInto('departments')
    .values({ id: departmentId, name: 'Sales', searchText: 'sales' })
    .execute();

  function setRate(rate: number, fromDay: string) {
    return accounts.call(addRate, { id: randomUUID(), departmentId, rate, fromDay, isConfirmed: true });
  }
  await accounts.call(chooseSalesDepartment, { departmentId });
  await setRate(1480_00, '2027-01-01');

  return { operations, sales, accounts, departmentId, setRate };
}

type Office = Awaited<ReturnType<typeof openOffice>>;
type Deal = Partial<RequestOf<typeof signContract>>;

/** A client of the office's salesperson, with no contract yet, and the things that people do for them. */
export async function addProspect(company: Company, givenOffice?: Office) {
  const office = givenOffice ?? (await openOffice(company));
  const client = await addClient(company, { salespersonId: office.sales.id, email: 'hello@dijla.example' });
  const clientId = client.id;

  /** Unless the deal says otherwise: one month from 10 January, 1,000,000 dinars, 8 posts. */
  async function sign(deal: Deal = {}) {
    const usual = { startDay: '2027-01-10', months: 1, price: dinars(1_000_000), posts: 8 };
    const request = { id: randomUUID(), clientId, clientSignature: SIGNATURE, ...usual, ...deal };
    return (await office.operations.call(signContract, request)).id;
  }

  async function takeCash(paid: Money, details: Partial<RequestOf<typeof issueReceipt>> = {}) {
    const signed = {
      id: randomUUID(),
      clientId,
      paid,
      clientSignature: SIGNATURE,
      issuerSignature: SIGNATURE,
    };
    return (
      await office.sales.call(issueReceipt, { ...signed, purpose: 'remaining', method: 'cash', ...details })
    ).id;
  }

  async function hearFromGateway(paymentId: string, outcome: 'paid' | 'held' | 'failed') {
    company.services.paymentGateway.finish(paymentId, outcome);
    await client.login.call(recheckPayment, { paymentId });
  }

  async function payByCard(request: RequestOf<typeof startPayment>) {
    const { id } = await client.login.call(startPayment, request);
    await hearFromGateway(id, 'paid');
    return id;
  }

  return {
    ...office,
    office,
    client,
    clientId,
    payer: client.login,
    sign,
    takeCash,
    hearFromGateway,
    payByCard,
  };
}

export async function addSubscriber(company: Company, { office, ...deal }: Deal & { office?: Office } = {}) {
  const prospect = await addProspect(company, office);
  const contractId = await prospect.sign(deal);
  const contract = (id = contractId) => prospect.operations.call(getContract, { contractId: id });

  return { ...prospect, contractId, contract };
}

export type TestSubscriber = Awaited<ReturnType<typeof addSubscriber>>;
