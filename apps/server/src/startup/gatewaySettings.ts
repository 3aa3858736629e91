import { z } from 'zod';
import type { PaymentGateway } from '../services/PaymentGateway.ts';
import { payTabsGateway } from '../services/payTabsGateway.ts';
import { StartupProblem } from './StartupProblem.ts';

export const gatewaySettings = z.object({
  PAYTABS_URL: z
    .url({ protocol: /^https$/, error: "PayTabs' https address" })
    .default('https://secure-iraq.paytabs.com'),
  PAYTABS_PROFILE_ID: z.coerce.number({ error: "the PayTabs profile's number" }).int().positive().optional(),
  PAYTABS_SERVER_KEY: z.string({ error: "the PayTabs profile's server key" }).min(1).optional(),
  PUBLIC_URL: z.url({ protocol: /^https$/, error: "this server's public https address" }).optional(),
});

/** Card payment is off without any PayTabs setting. With only some, the server says what is missing. */
export function paymentGatewayFrom(settings: z.infer<typeof gatewaySettings>): PaymentGateway | undefined {
  const {
    PAYTABS_URL: url,
    PAYTABS_PROFILE_ID: profileId,
    PAYTABS_SERVER_KEY: serverKey,
    PUBLIC_URL: publicUrl,
  } = settings;
  if (!profileId && !serverKey) return undefined;

  if (!profileId || !serverKey || !publicUrl)
    throw new StartupProblem('Set PAYTABS_PROFILE_ID, PAYTABS_SERVER_KEY and PUBLIC_URL together.');
  return payTabsGateway({ url, profileId, serverKey, publicUrl });
}
