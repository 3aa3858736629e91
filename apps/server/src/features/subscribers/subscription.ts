import type { Day } from '@studio/domain/time/calendar';
import { sql } from 'kysely';

/** Goes after a `from`: the contracts, voided ones aside, of the row of `clients` in the surrounding query. */
export const standingContracts = sql`contracts where contracts.client_id = clients.id and contracts.voided_at is null`;

/** The last day of that client's subscription, or null without a contract. */
export const subscriptionEnd = sql<Day | null>`(select max(contracts.ends_on) from ${standingContracts})`;
