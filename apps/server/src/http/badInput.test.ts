import { inspect } from 'node:util';
import type { Endpoint } from '@studio/domain/api/endpoint';
import { requestFor, type HttpRequest } from '@studio/domain/api/request';
import { PostgresDriver } from 'kysely';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startDemoServer } from '../../test/badInput/demoServer.ts';
import { schemaOf } from '../../test/badInput/plausibleInput.ts';
import { withOneFieldChanged } from '../../test/badInput/variants.ts';
import { allRoutes } from '../createServer.ts';

const SET_UP_LIMIT_MS = 300_000;
const BAD_JSON = ['', '{"id":', 'null', '[]', '"text"', '{"__proto__":{}}', ' '.repeat(1024 * 1024 + 1)];

const endpoints = allRoutes.map((route) => route.endpoint);
const validCalls = new Map();
let server: Awaited<ReturnType<typeof startDemoServer>>;

beforeAll(async () => {
  server = await startDemoServer();

  // No write is kept, so that every request meets the same records.
  const driver = PostgresDriver.prototype;
  vi.spyOn(driver, 'commitTransaction').mockImplementation(driver.rollbackTransaction);

  const calls = await Promise.all(endpoints.map(server.findValidCall));
  for (const call of calls) validCalls.set(call.endpoint, call);
}, SET_UP_LIMIT_MS);

afterAll(async () => {
  vi.restoreAllMocks();
  await server.stop();
});

/** None for input that HTTP cannot carry, such as half a character in an address. */
function requestsFor(endpoint: Endpoint, input: object): HttpRequest[] {
  try {
    return [requestFor(endpoint, input)];
  } catch {
    return [];
  }
}

test('nearly every endpoint accepts the input that is then spoilt, so the spoilt input reaches deep', () => {
  const refused = endpoints.filter((endpoint) => !validCalls.get(endpoint).isAccepted);

  expect(refused.length, refused.map(({ path }) => path).join(' ')).toBeLessThan(0.1 * endpoints.length);
});

test.each(endpoints)('$method $path answers no bad input with a server error', async (endpoint) => {
  const { accessToken, input } = validCalls.get(endpoint);
  const badBodies = endpoint.method === 'GET' || endpoint.maxFileBytes ? [] : BAD_JSON;
  const requests = [
    ...withOneFieldChanged(schemaOf(endpoint), input).flatMap((spoilt) => requestsFor(endpoint, spoilt)),
    ...badBodies.map((body) => ({ ...requestFor(endpoint, input), body })),
    requestFor(endpoint, { ...input, unknownField: '\0' }),
  ];

  const statuses = await Promise.all(requests.map((request) => server.statusOf(accessToken, request)));

  const failed = requests.filter((_request, index) => statuses[index] >= 500);
  expect(failed.map(({ path, body }) => inspect([path, body], { maxStringLength: 400 }))).toEqual([]);
});
