import type { Deletion } from '@studio/domain/trash/endpoints';
import type { Selectable } from 'kysely';
import type { WriteContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { onViolation } from '../../database/constraints.ts';
import type { DB } from '../../database/tables.ts';
import { notFound, type Refusal } from '../../http/refusals.ts';
import { lineOf, moneyText, monthText } from '../../language/phrases.ts';
import { lockEmployee, lockPayroll, requireSomeoneElse } from '../employment/access.ts';
import { moveToTrash, type TrashKind } from '../trash/moveToTrash.ts';
import { announcePay } from './access.ts';
import { refusal } from './refusals.ts';
import { keepsPaidCurrencies, readSalaries, requirePaidCurrenciesKept } from './salaries.ts';

type SalaryRow = Selectable<DB['salaries']>;

function findSalary(db: Database, id: string): Promise<SalaryRow> {
  return db.selectFrom('salaries').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

async function lockSalaryToChange(context: WriteContext, id: string): Promise<SalaryRow & { name: string }> {
  const { tx } = context;
  await lockPayroll(tx);
  const salary = await findSalary(tx, id);
  const { name } = await lockEmployee(tx, salary.userId);

  await requireSomeoneElse(context, salary.userId);
  return { ...salary, name };
}

export async function obstacleToDeletingSalary(db: Database, id: string): Promise<Refusal | undefined> {
  const person = await readSalaries(db, (await findSalary(db, id)).userId);
  const others = person.salaries.filter((salary) => salary.id !== id);

  const canDoWithout = await keepsPaidCurrencies(db, { ...person, salaries: others });
  return canDoWithout ? undefined : refusal('salary_needed');
}

export const trashedSalary: TrashKind = {
  name: 'salary',
  label: { en: 'Salary', ar: 'راتب أساسي' },
  bin: 'accounts',

  async restore(context, id) {
    const { tx } = context;
    const { userId } = await lockSalaryToChange(context, id);

    await tx
      .updateTable('salaries')
      .set({ deletedAt: null })
      .where('id', '=', id)
      .execute()
      .catch(onViolation('one_salary_from_month', refusal('salary_replaced')));
    await requirePaidCurrenciesKept(tx, userId);

    await announcePay(tx, [userId]);
  },
};

export async function trashSalary(context: WriteContext, deletion: Deletion): Promise<void> {
  const { tx, now } = context;
  const salary = await lockSalaryToChange(context, deletion.id);
  if (salary.deletedAt) throw notFound();

  const obstacle = await obstacleToDeletingSalary(tx, salary.id);
  if (obstacle) throw obstacle;

  await tx.updateTable('salaries').set({ deletedAt: now }).where('id', '=', salary.id).execute();

  const title = lineOf(salary.name, monthText(salary.fromMonth), moneyText(salary));
  await moveToTrash(context, trashedSalary, deletion, title);
  await announcePay(tx, [salary.userId]);
}
