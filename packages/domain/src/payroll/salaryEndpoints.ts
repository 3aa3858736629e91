import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { created, explained, id, longText, month, named, noOutput, searchText } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { PAY_ROLES } from '../employment/employment.ts';
import { personMonth } from '../employment/endpoints.ts';
import { positiveMoney } from '../money/money.ts';
import { STAFF_ROLES } from '../people/roles.ts';
import { deletion, deletionCheck } from '../trash/endpoints.ts';
import { adjustmentKind } from './lines.ts';

const salary = z.object({
  fromMonth: month,
  base: positiveMoney,
  commissionBasisPoints: z
    .int()
    .min(0)
    .refine(
      (basisPoints) => basisPoints <= 100_00,
      explained({ en: 'The most allowed is 100.', ar: 'الحد الأعلى هو 100.' }),
    ),
});

const salaried = named.extend({ role: z.enum(STAFF_ROLES), salaries: z.array(salary.extend({ id })) });
export type Salaried = z.infer<typeof salaried>;

export const listSalaries = endpoint({
  method: 'GET',
  path: '/salaries',
  summary: 'List staff by name, each with their salaries in date order',
  roles: PAY_ROLES,
  topics: ['payroll', 'people'],
  input: pageRequest.extend({ search: searchText }),
  output: pageOf(salaried),
});

export const getSalaries = endpoint({
  method: 'GET',
  path: '/salaries/:userId',
  summary: "Read one person's salaries in date order",
  roles: PAY_ROLES,
  topics: ['payroll'],
  input: z.object({ userId: id }),
  output: salaried,
});

export const setSalary = endpoint({
  method: 'PUT',
  path: '/salaries/:userId/:fromMonth',
  summary: "Set a person's salary and commission from the 1st of a month",
  roles: PAY_ROLES,
  topics: ['payroll'],
  input: salary.extend({ userId: id }),
  output: noOutput,
});

export const checkSalaryDeletion = deletionCheck({
  path: '/salaries/:id/deletion-check',
  summary: 'Read what keeps a salary from being deleted, if anything',
  roles: PAY_ROLES,
  topics: ['payroll'],
});

export const trashSalary = endpoint({
  method: 'POST',
  path: '/salaries/:id/trash',
  summary: 'Move a salary to the trash, so that the one before it carries on',
  roles: PAY_ROLES,
  topics: ['payroll', 'trash'],
  input: deletion,
  output: noOutput,
});

export const addAdjustment = endpoint({
  method: 'POST',
  path: '/pay-adjustments',
  summary: "Add a bonus or a deduction to a person's month",
  roles: PAY_ROLES,
  topics: ['payroll'],
  input: personMonth.extend({ id, kind: adjustmentKind, sum: positiveMoney, reason: longText.min(1) }),
  output: created,
});

export const trashAdjustment = endpoint({
  method: 'POST',
  path: '/pay-adjustments/:id/trash',
  summary: 'Move a bonus or a deduction to the trash',
  roles: PAY_ROLES,
  topics: ['payroll', 'trash'],
  input: deletion,
  output: noOutput,
});
