import { BACK_TO_APP_URL } from '@studio/domain/payments/endpoints';
import { openAuthSessionAsync } from 'expo-web-browser';

/** Shows the gateway's page in the system's browser, so the app never sees a card. Ends when that closes. */
export type OpenCardPage = (url: string) => Promise<void>;

export const openCardPage: OpenCardPage = async (url) => {
  // With a lasting session, iOS would first ask whether the person wants to "sign in".
  await openAuthSessionAsync(url, BACK_TO_APP_URL, { preferEphemeralSession: true });
};
