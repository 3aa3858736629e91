import { randomUUID } from 'node:crypto';
import type { Purpose } from '@studio/domain/contracts/pricing';
import type { Money } from '@studio/domain/money/money';
import { dayOf, inZone } from '@studio/domain/time/calendar';
import { createClient } from '@studio/server/features/clients/saveClient';
import { signContract } from '@studio/server/features/contracts/signContract';
import { addRate, chooseSalesDepartment } from '@studio/server/features/dollarRates/rates';
import { applyReport } from '@studio/server/features/payments/settlePayment';
import { keepPayment, quoteFor } from '@studio/server/features/payments/startPayment';
import { issueReceipt } from '@studio/server/features/receipts/issueReceipt';
import { trashReceipt } from '@studio/server/features/receipts/trashReceipt';
import type { Demo } from './demo.ts';
import { dinars, dollars } from './money.ts';

/** One of them paid for a year at the start of each of the last six months, which is what covers the payroll. */
const YEARLY_DEALS = [
  { monthsAgo: 5, name: 'Tigris Telecom', price: dinars(24_000_000) },
  { monthsAgo: 4, name: 'مجمع بوابة الرشيد', price: dollars(18_000) },
  { monthsAgo: 3, name: 'Ishtar Travel', price: dinars(22_500_000) },
  { monthsAgo: 2, name: 'مستشفى الياسمين الأهلي', price: dinars(25_500_000) },
  { monthsAgo: 1, name: 'Zawraa Furniture', price: dollars(14_400) },
  { monthsAgo: 0, name: 'ألبان الفرات', price: dinars(27_000_000) },
];
const YEARLY_POSTS_A_MONTH = 6;

const TERMS =
  'Filming at the studio or on the client’s premises in Baghdad. Each episode includes two rounds of edits. Promotion is paid separately.';

/** Loops and a flourish, which differ with the name. */
function signatureOf(name: string): string {
  const points = Array.from({ length: 140 }, (_point, step) => {
    const turn = step / (2.2 + name.length / 6);
    const height = 80 - step / 3 + 25 * Math.sin(step / name.length);
    return `${Math.round(100 + step * 2.8 + 34 * Math.cos(turn))},${Math.round(135 - height * Math.sin(turn))}`;
  });
  return `M${points.join('L')}M120,235L330,212L520,205`;
}

const CLIENT_SIGNATURE = signatureOf('Samer');

async function seedRates(demo: Demo): Promise<void> {
  const departments = await demo.tx.selectFrom('departments').selectAll().execute();

  for (const { id: departmentId, name } of departments) {
    const isSales = name === 'Sales';
    if (isSales)
      await chooseSalesDepartment(demo.as(demo.people.accounts, demo.at(-365, 9)), { departmentId });

    for (const [daysAgo, rate] of [
      [365, 1460_00],
      [20, isSales ? 1480_00 : 1462_50],
    ] as const) {
      const context = demo.as(demo.people.accounts, demo.at(-daysAgo, 9));
      const fromDay = dayOf(context.now, context.timeZone);
      await addRate(context, { id: randomUUID(), departmentId, rate, fromDay, isConfirmed: false });
    }
  }
}

export async function seedClientMoney(demo: Demo): Promise<void> {
  const { people, colleagues } = demo;
  const { motors, realty, cafe, clinic, academy } = demo.clientIds;
  const when = (daysAgo: number, hour: number): string =>
    daysAgo === 0 ? demo.now : demo.at(-daysAgo, hour);

  async function sign(
    daysAgo: number,
    clientId: string,
    deal: { price: Money; months: number; posts: number; postsBefore?: number },
  ): Promise<void> {
    const context = demo.as(people.operations, when(daysAgo, 10));
    const startDay = dayOf(context.now, context.timeZone);
    await signContract(context, {
      id: randomUUID(),
      clientId,
      startDay,
      ...deal,
      terms: TERMS,
      clientSignature: CLIENT_SIGNATURE,
    });
  }

  async function take(
    daysAgo: number,
    clientId: string,
    purpose: Purpose,
    paid: Money,
    replacesId?: string,
  ): Promise<string> {
    const receipt = await issueReceipt(demo.as(people.sales, when(daysAgo, 11)), {
      id: randomUUID(),
      clientId,
      purpose,
      paid,
      replacesId,
      method: 'cash',
      clientSignature: CLIENT_SIGNATURE,
      issuerSignature: signatureOf(people.sales.name),
    });
    return receipt.id;
  }

  async function payByCard(daysAgo: number, paid: Money, outcome: 'paid' | 'failed'): Promise<void> {
    const context = demo.as(people.client, when(daysAgo, 20));
    const request = { id: randomUUID(), purpose: 'promotion', ...paid } as const;
    const page = {
      id: request.id,
      ref: `TST${request.id.slice(0, 8).toUpperCase()}`,
      redirectUrl: 'https://cards.example',
    };

    await keepPayment(context, request, await quoteFor(context, request), page);
    await applyReport({ ...context, actor: null }, { paymentId: request.id, outcome, charged: paid });
  }

  await seedRates(demo);

  const today = inZone(demo.now, demo.timeZone).startOf('day');
  for (const { monthsAgo, name, price } of YEARLY_DEALS) {
    const daysAgo = today.diff(today.startOf('month').minus({ months: monthsAgo }), 'days').days;
    const { id } = await createClient(demo.as(people.operations, when(daysAgo, 9)), {
      id: randomUUID(),
      name,
      phone: `+964770000015${monthsAgo}`,
      email: null,
      salespersonId: colleagues.sales.id,
    });

    const posts = { posts: 12 * YEARLY_POSTS_A_MONTH, postsBefore: monthsAgo * YEARLY_POSTS_A_MONTH };
    await sign(daysAgo, id, { price, months: 12, ...posts });
    await take(daysAgo, id, 'remaining', price);
  }

  await sign(56, motors, { price: dollars(1200), months: 1, posts: 4, postsBefore: 4 });
  await take(56, motors, 'remaining', dollars(800));
  await sign(40, realty, { price: dinars(900_000), months: 1, posts: 4, postsBefore: 3 });
  await take(40, realty, 'remaining', dinars(900_000));
  await take(30, motors, 'renewal', dollars(1200));
  await sign(26, cafe, { price: dinars(3_000_000), months: 2, posts: 8 });
  await take(26, cafe, 'remaining', dinars(1_500_000));
  await sign(25, clinic, { price: dinars(1_250_000), months: 1, posts: 6, postsBefore: 4 });
  await take(25, clinic, 'remaining', dinars(1_250_000));
  await payByCard(22, dollars(300), 'failed');
  await payByCard(21, dollars(300), 'paid');
  await sign(12, academy, { price: dollars(2400), months: 3, posts: 12 });

  const mistakenId = await take(12, academy, 'remaining', dollars(100));
  await trashReceipt(demo.as(people.accounts, when(12, 15)), {
    id: mistakenId,
    reason: 'Typed $100, but $1,000 was paid.',
  });
  await take(11, academy, 'remaining', dollars(1000), mistakenId);

  await take(3, cafe, 'remaining', dollars(500));
  await take(0, academy, 'remaining', dinars(750_000));
  await take(0, motors, 'promotion', dollars(150));
}
