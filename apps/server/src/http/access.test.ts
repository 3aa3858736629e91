import { requestFor } from '@studio/domain/api/request';
import { STAFF_ROLES } from '@studio/domain/people/roles';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addClient } from '../../test/builders/clients.ts';
import { startCompany, type Company, type Person } from '../../test/startCompany.ts';
import { allRoutes } from '../createServer.ts';

const endpoints = allRoutes.map((route) => route.endpoint);
const guarded = endpoints.filter((endpoint) => endpoint.roles !== 'public');

test('only signing in, refreshing and signing out need no token', () => {
  const open = endpoints.filter((endpoint) => endpoint.roles === 'public');

  expect(open.map((endpoint) => endpoint.path)).toEqual(['/auth/login', '/auth/refresh', '/auth/logout']);
});

describe('every other endpoint', () => {
  let company: Company;
  let everyone: Person[];

  beforeAll(async () => {
    company = await startCompany();
    everyone = [
      (await addClient(company)).login,
      ...(await Promise.all(STAFF_ROLES.map((role) => company.hire(role)))),
    ];
  });
  afterAll(() => company.stop());

  test.each(guarded)('$method $path refuses a caller without a token', async (endpoint) => {
    const response = await company.stranger.send(requestFor(endpoint, {}));

    expect(response.status).toBe(401);
  });

  const restricted = guarded.filter((endpoint) => endpoint.roles.length <= STAFF_ROLES.length);

  test.each(restricted)('$method $path refuses each role that it does not list', async (endpoint) => {
    const unlisted = everyone.filter((person) => !endpoint.roles.includes(person.role));

    const responses = await Promise.all(unlisted.map((person) => person.send(requestFor(endpoint, {}))));

    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([403]));
  });
});
