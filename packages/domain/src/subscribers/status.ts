import { inZone, type Day } from '../time/calendar.ts';

export const EXPIRING_DAYS = 7;

export const SUBSCRIBER_STATUSES = ['active', 'expiring', 'expired', 'no_contract'] as const;
export type SubscriberStatus = (typeof SUBSCRIBER_STATUSES)[number];

/** 0 on the subscription's last day. */
export function daysLeft(endsOn: Day, today: Day): number {
  return inZone(endsOn, 'utc').diff(inZone(today, 'utc'), 'days').days;
}

export function subscriberStatus(endsOn: Day | null, today: Day): SubscriberStatus {
  if (!endsOn) return 'no_contract';
  if (endsOn < today) return 'expired';
  return daysLeft(endsOn, today) <= EXPIRING_DAYS ? 'expiring' : 'active';
}
