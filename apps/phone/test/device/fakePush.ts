/** Like the system, it keeps a tap until the app says that it has dealt with it. */
export function fakePush() {
  const listeners = new Set<(data: unknown) => void>();
  const token = `ExponentPushToken[${crypto.randomUUID()}]`;
  let lastTap: unknown;

  return {
    nameChannel: jest.fn(),
    permission: jest.fn(async () => 'granted'),
    askPermission: jest.fn(),
    token: async () => token,

    tap(data: unknown) {
      lastTap = data;
      for (const listener of listeners) listener(data);
    },

    watchTaps(listener: (data: unknown) => void) {
      if (lastTap) listener(lastTap);
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    forgetTap() {
      lastTap = undefined;
    },
  };
}
