/** Like the system, it reports a tap once, and holds it only while the app is closed. */
export function fakePush() {
  const listeners = new Set<(data: unknown) => void>();
  const token = `ExponentPushToken[${crypto.randomUUID()}]`;
  let openingTap: unknown;

  return {
    nameChannel: jest.fn(),
    permission: jest.fn(async () => 'granted'),
    askPermission: jest.fn(),
    token: async () => token,

    tap(data: unknown) {
      if (listeners.size === 0) openingTap = data;
      for (const listener of listeners) listener(data);
    },

    watchTaps(listener: (data: unknown) => void) {
      if (openingTap) listener(openingTap);
      openingTap = undefined;
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
