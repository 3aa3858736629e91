import type { Role } from '@studio/domain/people/roles';
import type { Day, Instant } from '@studio/domain/time/calendar';
import type { Actor, WriteContext } from '@studio/server/context';

/** What each part of the demo company is built with. Parts call the server's own use cases. */
export interface Demo {
  /** The people behind the demo usernames. */
  people: Record<Role, Actor>;
  /** Further staff, so that lists show more than one of a role. */
  colleagues: Record<'photographer' | 'editor' | 'publisher' | 'sales', Actor>;
  /** The first is the one whom `client` signs in for. */
  clientIds: Record<'cafe' | 'clinic' | 'motors' | 'academy' | 'realty' | 'sweets', string>;
  /** All the people and colleagues except the client. */
  staff: Actor[];
  tx: WriteContext['tx'];
  timeZone: string;
  now: Instant;
  today: Day;
  /** A time of day, counted in days from today: `at(-3, 10)` is 10 AM three days ago. */
  at(days: number, hour: number, minute?: number): Instant;
  minutesAgo(minutes: number): Instant;
  /** The context in which that person does something at that time, which is now unless it is given. */
  as(actor: Actor, time?: Instant): WriteContext;
}
