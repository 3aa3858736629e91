import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../../test/companyTest.ts';
import type { Company } from '../../test/startCompany.ts';
import { sharingTransactions } from './sharingTransactions.ts';

/** Adds a department for each name, all at once. The write fails after it has inserted "bad". */
async function addAtOnce(company: Company, names: string[]) {
  const turns: string[][] = [];

  const add = sharingTransactions(async (tx, _key, turn: string[]) => {
    turns.push(turn);
    const rows = turn.map((name) => ({ id: randomUUID(), name, searchText: name }));
    await tx.insertInto('departments').values(rows).execute();

    if (turn.includes('bad')) throw new Error('refused');
    return turn.map((name) => `added ${name}`);
  });

  const answers = names.map((name) => add(company.db, 'one key', name).catch((error) => error.message));
  return { turns, answers: await Promise.all(answers) };
}

test('writes that arrive during a turn share the next one', async ({ company }) => {
  const { turns } = await addAtOnce(company, ['first', 'second', 'third']);

  expect(turns).toEqual([['first'], ['second', 'third']]);
});

test('each write in a shared turn gets its own result', async ({ company }) => {
  const { answers } = await addAtOnce(company, ['first', 'second', 'third']);

  expect(answers).toEqual(['added first', 'added second', 'added third']);
});

test('a refused write does not fail the others in its turn', async ({ company }) => {
  const { answers } = await addAtOnce(company, ['first', 'second', 'bad', 'third']);

  expect(answers).toEqual(['added first', 'added second', 'refused', 'added third']);
});

test('a refused write in a shared turn stores nothing', async ({ company }) => {
  await addAtOnce(company, ['first', 'second', 'bad']);

  const stored = company.db.selectFrom('departments').select('name').where('name', 'in', ['second', 'bad']);

  expect(await stored.execute()).toEqual([{ name: 'second' }]);
});
