import { addTime } from '@studio/domain/time/calendar';
import type { Context } from '../../context.ts';
import { isRightPassword } from './passwords.ts';
import { refusal } from './refusals.ts';

export const GUESS_WINDOW_MINUTES = 15;

const LIMIT_FOR_USERNAME_AT_ADDRESS = 10;
const LIMIT_FOR_USERNAME = 50;
const LIMIT_FOR_ADDRESS = 500;

interface Guesser {
  username: string;
  address: string;
}

async function hasSignedInFromThere({ db }: Context, { username, address }: Guesser): Promise<boolean> {
  const earlier = await db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select('signIns.id')
    .where('users.username', '=', username)
    .where('signIns.address', '=', address)
    .limit(1)
    .executeTakeFirst();
  return earlier !== undefined;
}

/**
 * One person's mistakes stop only that username at that address, so their office goes on working. The two
 * wider limits stop a spread-out attack, and spare a person at an address that they have used before.
 */
async function refuseIfOverLimit(context: Context, guesser: Guesser): Promise<void> {
  const { username, address } = guesser;

  const failures = await context.db
    .selectFrom('failedGuesses')
    .select(({ fn }) => [
      fn
        .countAll<number>()
        .filterWhere('username', '=', username)
        .filterWhere('address', '=', address)
        .as('byBoth'),
      fn.countAll<number>().filterWhere('username', '=', username).as('byUsername'),
      fn.countAll<number>().filterWhere('address', '=', address).as('byAddress'),
    ])
    .where((where) => where.or({ username, address }))
    .where('at', '>', addTime(context.now, { minutes: -GUESS_WINDOW_MINUTES }))
    .executeTakeFirstOrThrow();

  const isWideAttack = failures.byUsername >= LIMIT_FOR_USERNAME || failures.byAddress >= LIMIT_FOR_ADDRESS;
  const isOverLimit =
    failures.byBoth >= LIMIT_FOR_USERNAME_AT_ADDRESS ||
    (isWideAttack && !(await hasSignedInFromThere(context, guesser)));
  if (isOverLimit) throw refusal('too_many_guesses', { minutes: GUESS_WINDOW_MINUTES });
}

/** Checks a password, within the limits on guessing. */
export async function judgeGuess(
  context: Context,
  guesser: Guesser,
  passwordHash: string | null | undefined,
  guess: string,
): Promise<boolean> {
  await refuseIfOverLimit(context, guesser);
  const isRight = await isRightPassword(passwordHash, guess);
  // Guesses that were sent together all passed the first check.
  await refuseIfOverLimit(context, guesser);

  if (!isRight)
    await context.db
      .insertInto('failedGuesses')
      .values({ ...guesser, at: context.now })
      .execute();
  return isRight;
}
