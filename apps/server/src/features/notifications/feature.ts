import * as endpoints from '@studio/domain/notifications/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { markRead } from './markRead.ts';
import { countUnread, listNotifications } from './readNotifications.ts';

export const notifications: Feature = {
  routes: [
    route(endpoints.listNotifications, listNotifications),
    route(endpoints.countUnread, countUnread),
    writeRoute(endpoints.markRead, markRead),
    writeRoute(endpoints.markAllRead, markRead),
  ],
};
