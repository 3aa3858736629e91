import { randomUUID } from 'node:crypto';
import type { Money } from '@studio/domain/money/money';
import { addDays, addMonths, monthOf, type Day } from '@studio/domain/time/calendar';
import { monthsFrom } from '@studio/domain/time/spans';
import { addExpense } from '@studio/server/features/expenses/saveExpense';
import { trashExpense } from '@studio/server/features/expenses/trashExpense';
import type { Demo } from './demo.ts';
import { dinars, dollars } from './money.ts';

export async function seedExpenses(demo: Demo): Promise<void> {
  const context = demo.as(demo.people.accounts);
  const { today } = demo;
  const daysAgo = (days: number): Day => addDays(today, -days);

  async function spend(spentOn: Day, departmentName: string, note: string, spent: Money): Promise<string> {
    const department = await context.tx
      .selectFrom('departments')
      .select('id')
      .where('name', '=', departmentName)
      .executeTakeFirstOrThrow();
    return (
      await addExpense(context, { id: randomUUID(), departmentId: department.id, note, spent, spentOn })
    ).id;
  }

  for (const month of monthsFrom(addMonths(monthOf(today), -5), monthOf(today))) {
    await spend(`${month}-01`, 'Administration', 'Studio rent', dinars(900_000));
    await spend(`${month}-01`, 'Administration', 'اشتراك المولدة', dinars(240_000));
    await spend(`${month}-01`, 'Post-production', 'Editing software', dollars(165));
  }

  await spend(daysAgo(130), 'Production', 'Wireless microphones', dollars(420));
  await spend(daysAgo(75), 'Production', 'Second camera body', dollars(1350));
  await spend(daysAgo(48), 'Sales', 'Stand at the Baghdad fair', dinars(650_000));
  await spend(daysAgo(22), 'Post-production', 'Storage drives', dollars(780));
  await spend(daysAgo(3), 'Production', 'Lighting hire', dollars(310));
  await spend(daysAgo(1), 'Sales', 'Printed price lists', dinars(85_000));
  await spend(today, 'Production', 'Taxi to the café shoot', dinars(25_000));

  const id = await spend(today, 'Production', 'Taxi to the café shoot', dinars(25_000));
  await trashExpense(context, { id, reason: 'Entered twice.' });
}
