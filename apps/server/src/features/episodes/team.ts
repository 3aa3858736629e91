import type { Seating } from '@studio/domain/episodes/endpoints';
import type { Team } from '@studio/domain/episodes/episode';
import { SEATS, type Seat } from '@studio/domain/episodes/stages';
import { sql, type Expression, type SqlBool } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connect.ts';
import { assigneeOrOperations, holderOfRole, requireRole } from '../people/directory.ts';
import type { EpisodeRow } from './access.ts';

type SeatColumns = Partial<Pick<EpisodeRow, `${Seat}Id`>>;

const NOBODY: Team = { preparer: null, photographer: null, editor: null, publisher: null };

export const teamOfEpisode = jsonBuildObject({
  preparer: holderOfRole('episodes.preparerId', 'preparer'),
  photographer: holderOfRole('episodes.photographerId', 'photographer'),
  editor: holderOfRole('episodes.editorId', 'editor'),
  publisher: holderOfRole('episodes.publisherId', 'publisher'),
});

function isEmpty(seat: Seat): Expression<SqlBool> {
  const holder = sql.ref(`episodes.${seat}Id`);
  return sql`(${holder} in (select id from users where active and role = ${seat})) is not true`;
}

/** An empty seat stops mattering once its stages are over. */
export const lacksSomeone = sql<SqlBool>`(
  (episodes.stage <= 'prep' and ${isEmpty('preparer')})
  or (episodes.stage <= 'filming' and ${isEmpty('photographer')})
  or (episodes.stage <= 'editing' and ${isEmpty('editor')})
  or ${isEmpty('publisher')}
)`;

export async function lastTeamOf(db: Database, clientId: string): Promise<Team> {
  const newest = await db
    .selectFrom('episodes')
    .select(teamOfEpisode.as('team'))
    .where('clientId', '=', clientId)
    .where('deletedAt', 'is', null)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();

  return newest?.team ?? NOBODY;
}

/** Checks that each person may fill their seat, and gives the columns to write. */
export async function seatColumns(db: Database, seating: Seating): Promise<SeatColumns> {
  const columns: SeatColumns = {};

  for (const seat of SEATS) {
    const userId = seating[seat];
    if (userId) await requireRole(db, userId, seat);
    if (userId !== undefined) columns[`${seat}Id`] = userId;
  }
  return columns;
}

/** Who to tell about a seat's work: its holder, or operations while it is empty. */
export function holderOrOperations(db: Database, episode: EpisodeRow, seat: Seat): Promise<string[]> {
  return assigneeOrOperations(db, episode[`${seat}Id`], seat);
}
