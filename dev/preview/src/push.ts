import type { PushMessage } from '@studio/domain/push/endpoints';
import type { Push } from '@studio/phone/src/device/push.ts';
import { collectPushes } from '../../phone/collectPushes.ts';
import { serverUrl } from './serverUrl.ts';

const SHOWN_FOR_MS = 6000;
const BANNER_STYLE = `
  position: fixed; top: 8px; inset-inline: 8px; max-width: 424px; margin: auto; padding: 12px 16px; border: 0;
  border-radius: 16px; background: #222632; color: white; font: 14px/22px PlexRegular; text-align: start; white-space: pre-line`;

const tapListeners = new Set<(data: unknown) => void>();

function showBanner({ title, body, data }: PushMessage): void {
  const banner = Object.assign(document.createElement('button'), {
    textContent: `${title}\n${body}`,
    style: BANNER_STYLE,
  });

  banner.onclick = () => {
    banner.remove();
    for (const listener of tapListeners) listener(data);
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), SHOWN_FOR_MS);
}

const token = collectPushes(serverUrl, showBanner);

export const push: Push = {
  nameChannel: async () => undefined,
  permission: async () => 'granted',
  askPermission: async () => undefined,
  token: async () => token,

  watchTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
