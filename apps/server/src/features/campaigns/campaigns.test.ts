import { randomUUID } from 'node:crypto';
import * as endpoints from '@studio/domain/campaigns/endpoints';
import { makeClient, openSalesThread, setLeadDismissed } from '@studio/domain/salesInbox/endpoints';
import { restoreFromTrash } from '@studio/domain/trash/endpoints';
import { expect } from 'vitest';
import { addCampaign } from '../../../test/builders/campaigns.ts';
import { dinars, dollars } from '../../../test/builders/clientMoney.ts';
import { addClient } from '../../../test/builders/clients.ts';
import { test } from '../../../test/companyTest.ts';

test('a campaign counts its leads, and those that became clients', async ({ company }) => {
  const { seller, bringLead, campaign } = await addCampaign(company);
  await bringLead();
  const leadId = await bringLead('Zawraa Pharmacy');

  await seller.call(makeClient, { leadId, id: randomUUID(), name: 'Zawraa', phone: '+9647700000205' });

  expect(await campaign()).toMatchObject({ leadCount: 2, clientCount: 1, spend: dollars(300) });
});

test("marketing sees a lead's name, and no way to contact them", async ({ company }) => {
  const { marketer, campaignId, bringLead } = await addCampaign(company);
  const id = await bringLead('Babylon Fitness');

  const { items } = await marketer.call(endpoints.listCampaignLeads, { campaignId });

  expect(items).toEqual([{ id, name: 'Babylon Fitness', createdAt: company.clock.now(), isClient: false }]);
});

test('a lead that was set aside does not count', async ({ company }) => {
  const { seller, bringLead, campaign } = await addCampaign(company);

  await seller.call(setLeadDismissed, { leadId: await bringLead(), isDismissed: true });

  expect((await campaign()).leadCount).toBe(0);
});

test('a lead can be taken off a campaign', async ({ company }) => {
  const { seller, bringLead, campaign } = await addCampaign(company);

  await seller.call(endpoints.setLeadCampaign, { leadId: await bringLead(), campaignId: null });

  expect((await campaign()).leadCount).toBe(0);
});

test('no campaign is credited with someone who was already a client', async ({ company }) => {
  const { seller, campaignId } = await addCampaign(company);
  const thread = await seller.call(openSalesThread, { clientId: (await addClient(company)).id });

  const attempt = seller.call(endpoints.setLeadCampaign, { leadId: thread.id, campaignId });

  await expect(attempt).rejects.toMatchObject({ code: 'was_already_client' });
});

test("live campaigns are those that run on the company's day", async ({ company }) => {
  const { marketer } = await addCampaign(company, { name: 'January' });
  await addCampaign(company, { name: 'February', startsOn: '2027-02-01', endsOn: '2027-02-28' });
  company.clock.set('2027-01-31T21:30Z');

  expect((await marketer.call(endpoints.listCampaigns, { live: true })).items).toMatchObject([
    { name: 'February' },
  ]);
});

test('spend may pass the budget', async ({ company }) => {
  const { marketer, fields, campaign } = await addCampaign(company);

  await marketer.call(endpoints.updateCampaign, { ...fields, spend: dollars(620) });

  expect((await campaign()).spend).toEqual(dollars(620));
});

test("spend is in the budget's currency", async ({ company }) => {
  await expect(addCampaign(company, { spend: dinars(300_000) })).rejects.toMatchObject({
    code: 'invalid_input',
    fields: { spend: "Enter the spend in the budget's currency." },
  });
});

test('a campaign cannot end before it starts', async ({ company }) => {
  await expect(addCampaign(company, { endsOn: '2026-12-31' })).rejects.toMatchObject({
    code: 'invalid_input',
    fields: { endsOn: 'Choose the first day or a later one.' },
  });
});

test('a deleted campaign comes back with its leads', async ({ company }) => {
  const { marketer, campaignId: id, bringLead, campaign } = await addCampaign(company);
  const manager = await company.hire('management');
  await bringLead();

  await marketer.call(endpoints.trashCampaign, { id, reason: 'Entered twice' });
  await expect(campaign()).rejects.toMatchObject({ code: 'not_found' });

  await manager.call(restoreFromTrash, { id });
  expect((await campaign()).leadCount).toBe(1);
});
