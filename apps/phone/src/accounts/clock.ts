import { dayOf, type Day, type Instant } from '@studio/domain/time/calendar';
import { useEffect, useState } from 'react';
import { useAccount } from './hooks.ts';
import type { SavedAccount } from './savedAccounts.ts';

const TICK_MS = 30_000;

/** The server's time, however the phone's own clock is set. */
export function serverNow({ clockOffsetMs }: SavedAccount, phoneTime: number = Date.now()): Instant {
  return new Date(phoneTime + clockOffsetMs).toISOString();
}

/** The server's time, for a component that should redraw as it passes. */
export function useNow(): Instant {
  const [phoneTime, setPhoneTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  return serverNow(useAccount(), phoneTime);
}

export function useToday(): Day {
  return dayOf(useNow(), useAccount().timeZone);
}
