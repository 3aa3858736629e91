import { randomUUID } from 'node:crypto';
import { createClient, getClient, listClients, updateClient } from '@studio/domain/clients/endpoints';
import { expect } from 'vitest';
import { addClient } from '../../../test/builders/clients.ts';
import { test } from '../../../test/companyTest.ts';

const newClient = () => ({ id: randomUUID(), name: 'Mansour Motors', phone: '0770 123 4567' });

test('a client whom a salesperson adds belongs to them', async ({ company }) => {
  const sales = await company.hire('sales');

  const { id } = await sales.call(createClient, newClient());

  expect((await sales.call(getClient, { clientId: id })).salesperson?.id).toBe(sales.id);
});

test('a repeated request creates one client', async ({ company }) => {
  const operations = await company.hire('operations');
  const request = newClient();

  await Promise.all([operations.call(createClient, request), operations.call(createClient, request)]);

  expect((await operations.call(listClients)).items).toHaveLength(1);
});

test('a retry whose content has changed is not passed off as saved', async ({ company }) => {
  const operations = await company.hire('operations');
  const request = newClient();
  await operations.call(createClient, request);

  await expect(operations.call(createClient, { ...request, name: 'Another' })).rejects.toMatchObject({
    code: 'already_saved',
  });
});

test("operations corrects a client's details", async ({ company }) => {
  const operations = await company.hire('operations');
  const { id: clientId } = await addClient(company);

  await operations.call(updateClient, {
    clientId,
    name: 'Dijla',
    phone: '٠٧٨٠١٢٣٤٥٦٧',
    email: ' Hello@Dijla.example ',
  });

  expect(await operations.call(getClient, { clientId })).toMatchObject({
    name: 'Dijla',
    phone: '+9647801234567',
    email: 'hello@dijla.example',
  });
});

test('a client cannot read another client', async ({ company }) => {
  const { login } = await addClient(company);
  const other = await addClient(company);

  await expect(login.call(getClient, { clientId: other.id })).rejects.toMatchObject({ code: 'not_found' });
});

test.for(['عياده الامل', '0780 555'])('searching for %s finds the clinic', async (search, { company }) => {
  const operations = await company.hire('operations');
  const clinic = await addClient(company, { name: 'عيادة الأمل', phone: '+9647805550000' });
  await addClient(company);

  expect((await operations.call(listClients, { search })).items).toMatchObject([{ id: clinic.id }]);
});
