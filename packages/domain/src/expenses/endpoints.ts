import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { created, day, id, month, named, noOutput, shortText } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';
import { PAY_ROLES } from '../employment/employment.ts';
import { dollarRate } from '../money/arithmetic.ts';
import { positiveMoney } from '../money/money.ts';
import { deletion } from '../trash/endpoints.ts';

const expenseFields = z.object({ id, note: shortText, spent: positiveMoney, spentOn: day });
const expenseInput = expenseFields.extend({ departmentId: id });

const expense = expenseFields.extend({ department: named, rate: dollarRate.nullable(), dinars: z.int() });
export type Expense = z.infer<typeof expense>;

export const listExpenses = endpoint({
  method: 'GET',
  path: '/expenses',
  summary: "List a month's expenses, latest first",
  roles: PAY_ROLES,
  topics: ['expenses', 'trash'],
  input: pageRequest.extend({ month }),
  output: pageOf(expense),
});

export const getExpense = endpoint({
  method: 'GET',
  path: '/expenses/:id',
  summary: 'Read one expense',
  roles: PAY_ROLES,
  topics: ['expenses'],
  input: z.object({ id }),
  output: expense,
});

export const addExpense = endpoint({
  method: 'POST',
  path: '/expenses',
  summary: 'Add an expense',
  roles: PAY_ROLES,
  topics: ['expenses'],
  input: expenseInput,
  output: created,
});

export const editExpense = endpoint({
  method: 'PUT',
  path: '/expenses/:id',
  summary: "Change an expense, which takes up its department's rate for that day afresh",
  roles: PAY_ROLES,
  topics: ['expenses'],
  input: expenseInput,
  output: created,
});

export const trashExpense = endpoint({
  method: 'POST',
  path: '/expenses/:id/trash',
  summary: 'Move an expense to the trash',
  roles: PAY_ROLES,
  topics: ['expenses', 'trash'],
  input: deletion,
  output: noOutput,
});

const monthTotal = z.object({ month: z.string(), expenses: z.int(), payroll: z.int() });

export const getExpenseTotals = endpoint({
  method: 'GET',
  path: '/expense-totals/:month',
  summary: "Total a month's expenses and the payroll paid in it, in dinars, with the five months before it",
  roles: PAY_ROLES,
  topics: ['expenses', 'payroll', 'trash'],
  input: z.object({ month }),
  output: monthTotal.extend({
    departments: z.array(named.extend({ dinars: z.int() })),
    trend: z.array(monthTotal),
  }),
});
