import { randomUUID } from 'node:crypto';
import { getStatement } from '@studio/domain/contracts/endpoints';
import { priceOf, PURPOSES } from '@studio/domain/contracts/pricing';
import { convert } from '@studio/domain/money/arithmetic';
import { CURRENCIES } from '@studio/domain/money/money';
import { sum } from '@studio/domain/money/sum';
import { startPayment, trashPayment } from '@studio/domain/payments/endpoints';
import { listCredits, trashReceipt } from '@studio/domain/receipts/endpoints';
import { restoreFromTrash } from '@studio/domain/trash/endpoints';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import {
  addSubscriber,
  dinars,
  dollars,
  openOffice,
  type TestSubscriber,
} from '../../../test/builders/clientMoney.ts';
import { test } from '../../../test/companyTest.ts';
import type { Company } from '../../../test/startCompany.ts';

async function withCreditsAtTwoRates(company: Company) {
  const { payer, contractId, takeCash, setRate } = await addSubscriber(company, { price: dollars(1200) });
  await takeCash(dollars(400));
  await takeCash(dinars(500_000));
  await setRate(1500_00, '2027-01-11');
  company.clock.advance({ days: 1 });
  await takeCash(dinars(250_000));
  return { payer, contractId };
}

test('each credit converts at the rate of its own day', async ({ company }) => {
  const { payer, contractId } = await withCreditsAtTwoRates(company);

  const { contract, lines } = await payer.call(getStatement, { contractId });

  expect(lines.map((line) => line.amount)).toEqual([1200_00, -400_00, -337_84, -166_67]);
  expect(contract.remaining).toBe(295_49);
});

test("a dollar balance is charged in dinars at today's rate", async ({ company }) => {
  const { payer } = await withCreditsAtTwoRates(company);

  const { id } = await payer.call(startPayment, { purpose: 'remaining', currency: 'IQD' });

  expect(company.services.paymentGateway.orders.get(id).price).toEqual(dinars(443_235));
});

test('a pending payment counts for nothing', async ({ company }) => {
  const { payer, contractId } = await addSubscriber(company, { price: dollars(1200) });
  await payer.call(startPayment, { purpose: 'remaining' });

  const { contract, lines } = await payer.call(getStatement, { contractId });

  expect(lines.map((line) => line.amount)).toEqual([1200_00]);
  expect(contract.remaining).toBe(1200_00);
});

const RATE = 1462_50;
const MAY_REFUSE = ['nothing_owed', 'more_than_owed', 'too_small_for_dollars', 'not_found'];

const currency = fc.constantFrom(...CURRENCIES);
const step = fc.record({
  action: fc.constantFrom('receipt', 'receipt', 'card', 'repeat', 'trash', 'restore'),
  purpose: fc.constantFrom('remaining', ...PURPOSES),
  currency,
  percent: fc.constantFrom(7, 33, 50, 100, 120),
  pick: fc.nat(),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** Carries steps out for one client, and keeps its own note of which credits should be standing. */
function bookkeeperFor({ accounts, contract, takeCash, payByCard }: TestSubscriber) {
  const taken: { id: string; trash: typeof trashReceipt; send(): Promise<string> }[] = [];
  const standing = new Set<string>();

  async function takeMoney({ action, purpose, currency, percent }: Step) {
    const id = randomUUID();
    const quote = convert(priceOf(purpose, await contract()) ?? dollars(75), currency, RATE);
    const isPartial = action === 'receipt' && purpose === 'remaining';
    const paid = {
      currency,
      amount: Math.max(1, Math.round((quote.amount * (isPartial ? percent : 100)) / 100)),
    };

    const money =
      action === 'receipt'
        ? { id, trash: trashReceipt, send: () => takeCash(paid, { id, purpose }) }
        : { id, trash: trashPayment, send: () => payByCard({ id, purpose, ...paid }) };
    standing.add(await money.send());
    taken.push(money);
  }

  async function carryOut(next: Step) {
    if (next.action === 'receipt' || next.action === 'card' || taken.length === 0) return takeMoney(next);

    const { id, trash, send } = taken[next.pick % taken.length];
    if (next.action === 'repeat') await send();
    if (next.action === 'trash')
      await accounts.call(trash, { id, reason: 'A mistake' }).then(() => standing.delete(id));
    if (next.action === 'restore') await accounts.call(restoreFromTrash, { id }).then(() => standing.add(id));
  }

  return { carryOut, standing };
}

test('after any receipts, payments, renewals, repeats, trashings and restores, the statement adds up to the balance', async ({
  company,
}) => {
  const office = await openOffice(company);
  await office.setRate(RATE, '2027-01-02');
  const price = fc.record({ amount: fc.integer({ min: 10_000, max: 5_000_000 }), currency });

  const addsUp = fc.asyncProperty(
    price,
    fc.array(step, { minLength: 12, maxLength: 16 }),
    async (price, steps) => {
      const subscriber = await addSubscriber(company, { office, price });
      const { payer, contractId } = subscriber;
      const { carryOut, standing } = bookkeeperFor(subscriber);

      for (const next of steps) {
        await carryOut(next).catch((refusal) => expect(MAY_REFUSE).toContain(refusal.code));

        const { contract, lines } = await payer.call(getStatement, { contractId });
        expect(sum(lines.map((line) => line.amount))).toBe(contract.remaining);
      }
      const { items } = await payer.call(listCredits);
      expect(items.map((credit) => credit.id).sort()).toEqual([...standing].sort());
    },
  );

  await fc.assert(addsUp, { seed: 1, numRuns: 15 });
});
