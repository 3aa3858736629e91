import type { WatchNetwork } from '@studio/phone/src/device/network.ts';

export const watchNetwork: WatchNetwork = (onChange) => {
  const watching = new AbortController();

  window.addEventListener('online', () => onChange(true), { signal: watching.signal });
  window.addEventListener('offline', () => onChange(false), { signal: watching.signal });
  return () => watching.abort();
};
