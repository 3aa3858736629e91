import { expect } from 'vitest';
import { test } from '../../test/companyTest.ts';
import { RETURN_PATH } from '../services/PaymentGateway.ts';

test.for([RETURN_PATH, '/episodes', '/nowhere'])(
  'a browser may run nothing from %s',
  async (path, { company }) => {
    const { headers } = await fetch(company.url + path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'x-content-type-options': 'nosniff',
    });
  },
);
