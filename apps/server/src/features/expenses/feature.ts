import * as endpoints from '@studio/domain/expenses/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { getExpense, getExpenseTotals, listExpenses } from './readExpenses.ts';
import { addExpense, editExpense } from './saveExpense.ts';
import { trashedExpense, trashExpense } from './trashExpense.ts';

export const expenses: Feature = {
  routes: [
    route(endpoints.listExpenses, listExpenses),
    route(endpoints.getExpense, getExpense),
    route(endpoints.getExpenseTotals, getExpenseTotals),
    writeRoute(endpoints.addExpense, addExpense),
    writeRoute(endpoints.editExpense, editExpense),
    writeRoute(endpoints.trashExpense, trashExpense),
  ],
  trashKinds: [trashedExpense],
};
