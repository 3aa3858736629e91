import { PAY_ROLES } from '@studio/domain/employment/employment';
import type { Database } from '../../database/connect.ts';
import { announce } from '../../live/announce.ts';

export function announcePay(db: Database, userIds: string[]): Promise<void> {
  return announce(db, { topic: 'payroll' }, { userIds, roles: PAY_ROLES });
}
