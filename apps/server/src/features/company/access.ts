import { STAFF_ROLES } from '@studio/domain/people/roles';
import type { Tx } from '../../database/connect.ts';
import { announce } from '../../live/announce.ts';

export function announceCompany(tx: Tx): Promise<void> {
  return announce(tx, { topic: 'company' }, { roles: STAFF_ROLES });
}
