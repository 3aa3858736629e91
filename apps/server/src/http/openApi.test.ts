import { expect } from 'vitest';
import { test } from '../../test/companyTest.ts';

test("the API's description separates an endpoint's path from its body", async ({ company }) => {
  const { paths } = await (await fetch(`${company.url}/openapi.json`)).json();

  expect(paths['/episodes/{episodeId}/publishing/postpone'].post).toMatchObject({
    parameters: [{ name: 'episodeId', in: 'path', required: true }],
    requestBody: { content: { 'application/json': { schema: { required: ['dueAt'] } } } },
  });
});
