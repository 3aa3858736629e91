import { ExpenseFormScreen } from './ExpenseFormScreen.tsx';
import { ExpensesScreen } from './ExpensesScreen.tsx';

export const expenseScreens = { Expenses: ExpensesScreen, ExpenseForm: ExpenseFormScreen };
