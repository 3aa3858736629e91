import { z } from 'zod';
import { id, instant, named } from '../api/fields.ts';
import { lastMessage } from '../chat/conversation.ts';

/** The `refId` of each of these notifications is a lead's id. */
export type SalesNoticeKind = 'lead_assigned' | 'sales_reminder' | 'follow_up' | 'reply_failed';

export const leadSummary = z.object({
  /** Also the id of its conversation. */
  id,
  name: z.string(),
  /** Null also when the owner has left or changed role. */
  owner: named.nullable(),
  clientId: id.nullable(),
  /** The time of the first unanswered message. Null once it has been answered. */
  waitingSince: instant.nullable(),
  /** Whether the wait has lasted long enough for the automatic reminder. */
  isOverdue: z.boolean(),
  remindAt: instant.nullable(),
  remindNote: z.string(),
  dismissedAt: instant.nullable(),
  lastMessage: lastMessage.nullable(),
});
export type LeadSummary = z.infer<typeof leadSummary>;

/** With `none` nothing can reach the lead, so the thread records what was said by phone or in person. */
const replyRoute = z.enum(['app', 'email', 'none']);
type ReplyRoute = z.infer<typeof replyRoute>;

export const lead = leadSummary.extend({
  phone: z.string().nullable(),
  email: z.string().nullable(),
  replyRoute,
});
export type Lead = z.infer<typeof lead>;

/** A reply goes back the way the last message came, where it can. */
export function replyRouteFor(reach: {
  hasLogin: boolean;
  canBeEmailed: boolean;
  lastWroteByEmail: boolean;
}): ReplyRoute {
  if (reach.canBeEmailed && (reach.lastWroteByEmail || !reach.hasLogin)) return 'email';
  return reach.hasLogin ? 'app' : 'none';
}
