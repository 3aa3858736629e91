import { addDays, inZone, type Day } from '../time/calendar.ts';

interface Term {
  startDay: Day;
  months: number;
}

export function lastDayOf({ startDay, months }: Term): Day {
  return addDays(inZone(startDay, 'utc').plus({ months }).toFormat('yyyy-MM-dd'), -1);
}

/** Months are always counted from the start, so that a short month does not shorten those after it. */
export function endAfterRenewals(term: Term, renewedOn: Day[]): Day {
  let run = term;

  for (const day of [...renewedOn].sort()) {
    const hadLapsed = day > lastDayOf(run);
    run = hadLapsed
      ? { startDay: day, months: term.months }
      : { startDay: run.startDay, months: run.months + term.months };
  }
  return lastDayOf(run);
}

/** Of a client's standing contracts, oldest first: the first that has not ended, or else the latest. */
export function currentContract<Dated extends { endsOn: Day }>(
  contracts: Dated[],
  today: Day,
): Dated | undefined {
  return contracts.find((contract) => contract.endsOn >= today) ?? contracts.at(-1);
}
