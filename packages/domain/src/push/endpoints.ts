import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { id, noOutput } from '../api/fields.ts';
import { ALL_ROLES } from '../people/roles.ts';

export const ANDROID_CHANNEL = 'studio';

/** What a push carries besides its text. `accountKey` is the recipient's user id. */
export const pushData = z.object({ accountKey: id, kind: z.string(), refId: id });
export type PushData = z.infer<typeof pushData>;

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: PushData;
}

export const registerPushToken = endpoint({
  method: 'PUT',
  path: '/me/push-token',
  summary: "Send the caller's pushes to this phone until the sign-in ends",
  roles: ALL_ROLES,
  topics: [],
  input: z.object({ token: z.string().min(1).max(200) }),
  output: noOutput,
});
