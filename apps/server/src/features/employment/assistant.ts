import type { AttendanceNoticeKind } from '@studio/domain/attendance/endpoints';
import type { PayNoticeKind } from '@studio/domain/payroll/payslip';
import type { RequestNoticeKind } from '@studio/domain/requests/request';
import type { ChangeContext } from '../../context.ts';
import type { Database } from '../../database/connect.ts';
import { notify, type Notice } from '../notifications/notify.ts';
import { staffWithRole } from '../people/directory.ts';

/** The text is pushed, so it holds no amount, and nothing that a person typed, which could name one. */
export function tellAsAssistant(
  context: ChangeContext,
  people: string[],
  notice: Notice<AttendanceNoticeKind | RequestNoticeKind | PayNoticeKind>,
): Promise<void> {
  return notify(context, people, { ...notice, feed: 'assistant' });
}

/** Whoever handles this person's pay: the rest of accounts, or else management. */
export async function payHandlersOf(db: Database, userId: string): Promise<string[]> {
  const accountants = (await staffWithRole(db, 'accounts')).filter((accountant) => accountant !== userId);
  return accountants.length > 0 ? accountants : staffWithRole(db, 'management');
}
