import * as endpoints from '@studio/domain/hospitality/endpoints';
import type { Feature } from '../../feature.ts';
import { route, writeRoute } from '../../http/route.ts';
import { addGuest, listGuests, markGuestServed, removeGuest, updateGuest } from './guests.ts';

export const hospitality: Feature = {
  routes: [
    route(endpoints.listGuests, listGuests),
    writeRoute(endpoints.addGuest, addGuest),
    writeRoute(endpoints.updateGuest, updateGuest),
    writeRoute(endpoints.markGuestServed, markGuestServed),
    writeRoute(endpoints.removeGuest, removeGuest),
  ],
};
