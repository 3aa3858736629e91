import { voidContract } from '@studio/domain/contracts/endpoints';
import { startPayment } from '@studio/domain/payments/endpoints';
import { getReceipt } from '@studio/domain/receipts/endpoints';
import { getSubscription } from '@studio/domain/subscribers/endpoints';
import { describe, expect } from 'vitest';
import { addSubscriber, dinars, dollars } from '../../../test/builders/clientMoney.ts';
import { addEpisode } from '../../../test/builders/episodes.ts';
import { test } from '../../../test/companyTest.ts';

const reason = 'Wrong amount';

describe('voiding', () => {
  test('moves credits to the replacement', async ({ company }) => {
    const { contractId, contract, sign, takeCash } = await addSubscriber(company);
    await takeCash(dinars(400_000));

    const replacementId = await sign({ price: dinars(900_000), replaces: { contractId, reason } });

    expect((await contract(replacementId)).remaining).toBe(500_000);
  });

  test('moves episodes to the replacement', async ({ company }) => {
    const { client, contractId, contract, sign } = await addSubscriber(company);
    await addEpisode(company, { client, contractId, stage: 'results' });

    const replacementId = await sign({ price: dinars(900_000), replaces: { contractId, reason } });

    expect((await contract(replacementId)).postsDone).toBe(1);
  });

  test('converts a credit at its own rate when the currency was the mistake', async ({ company }) => {
    const { contractId, contract, sign, takeCash, setRate } = await addSubscriber(company);
    await takeCash(dinars(148_000));
    await setRate(1500_00, '2027-01-10');

    const replacementId = await sign({ price: dollars(1000), replaces: { contractId, reason } });

    expect((await contract(replacementId)).remaining).toBe(900_00);
  });

  test('leaves a signed receipt as it was', async ({ company }) => {
    const { sales, contractId, sign, takeCash } = await addSubscriber(company);
    const receiptId = await takeCash(dinars(148_000));
    const asSigned = await sales.call(getReceipt, { receiptId });

    await sign({ price: dollars(1000), replaces: { contractId, reason } });

    expect(await sales.call(getReceipt, { receiptId })).toEqual(asSigned);
  });

  test('sends a card payment that is confirmed later to the replacement', async ({ company }) => {
    const { payer, contractId, contract, sign, hearFromGateway } = await addSubscriber(company);
    const payment = await payer.call(startPayment, { purpose: 'remaining' });
    const replacementId = await sign({ price: dinars(1_200_000), replaces: { contractId, reason } });

    await hearFromGateway(payment.id, 'paid');

    expect((await contract(replacementId)).remaining).toBe(200_000);
  });

  test('needs a replacement once money has been paid', async ({ company }) => {
    const { operations, contractId, takeCash } = await addSubscriber(company);
    await takeCash(dinars(1000));

    await expect(operations.call(voidContract, { contractId, reason })).rejects.toMatchObject({
      code: 'replacement_needed',
    });
  });

  test('needs a replacement while a card payment is on its way from a replaced contract', async ({
    company,
  }) => {
    const { operations, payer, contractId, sign } = await addSubscriber(company);
    await payer.call(startPayment, { purpose: 'remaining' });
    const secondId = await sign({ replaces: { contractId, reason } });
    const thirdId = await sign({ replaces: { contractId: secondId, reason } });

    const attempt = operations.call(voidContract, { contractId: thirdId, reason });

    await expect(attempt).rejects.toMatchObject({ code: 'replacement_needed' });
  });

  test("cannot move money to another client's contract", async ({ company }) => {
    const { office, operations, contractId } = await addSubscriber(company);
    const { contractId: replacementId } = await addSubscriber(company, { office });

    await expect(operations.call(voidContract, { contractId, reason, replacementId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('ends the debt and the subscription', async ({ company }) => {
    const { operations, clientId, contractId } = await addSubscriber(company);

    await operations.call(voidContract, { contractId, reason });

    expect(await operations.call(getSubscription, { clientId })).toMatchObject({
      status: 'no_contract',
      debts: [],
    });
  });
});
