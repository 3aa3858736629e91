import { z } from 'zod';
import { endpoint, errorBody, type Endpoint } from '../api/endpoint.ts';
import { id, instant, longText, noOutput } from '../api/fields.ts';
import { pageOf, pageRequest } from '../api/paging.ts';

const MIN_REASON_LENGTH = 5;
const KEEPERS = ['accounts', 'management'] as const;

export const deletionReason = longText.min(MIN_REASON_LENGTH);

/** The input of every endpoint that moves a record to the trash. */
export const deletion = z.object({ id, reason: deletionReason });
export type Deletion = z.infer<typeof deletion>;

const oneRecord = z.object({ id });
const obstacleToDeleting = z.object({ obstacle: errorBody.nullable() });
export type DeletionCheck = Endpoint<typeof oneRecord, typeof obstacleToDeleting>;

/** A read that gives the refusal that deleting a record would meet, so that a screen can say so first. */
export function deletionCheck(
  declaration: Pick<Endpoint, 'path' | 'summary' | 'roles' | 'topics'>,
): DeletionCheck {
  return { ...declaration, method: 'GET', input: oneRecord, output: obstacleToDeleting };
}

/** Accounts' bin holds the money records. Management's holds those and all the rest. */
const bin = z.enum(KEEPERS);
export type Bin = z.infer<typeof bin>;

const trashed = z.object({
  id,
  kind: z.string(),
  kindName: z.string(),
  title: z.string(),
  reason: z.string(),
  deletedByName: z.string(),
  deletedAt: instant,
});
export type Trashed = z.infer<typeof trashed>;

export const listTrash = endpoint({
  method: 'GET',
  path: '/trash',
  summary: 'List deleted records, latest first. Accounts sees only money records',
  roles: KEEPERS,
  topics: ['trash'],
  input: pageRequest.extend({ bin: bin.optional() }),
  output: pageOf(trashed),
});

export const restoreFromTrash = endpoint({
  method: 'POST',
  path: '/trash/:id/restore',
  summary: 'Bring a deleted record back',
  roles: KEEPERS,
  topics: ['trash'],
  input: z.object({ id }),
  output: noOutput,
});
