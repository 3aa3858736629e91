import * as endpoints from '@studio/domain/subscribers/endpoints';
import type { Feature } from '../../feature.ts';
import { route } from '../../http/route.ts';
import { getSubscription, listSubscribers } from './readSubscribers.ts';
import { remindOfEndingSubscriptions } from './remindOfEndingSubscriptions.ts';
import { getIncome, getPromotionMoney } from './totals.ts';

export const subscribers: Feature = {
  routes: [
    route(endpoints.listSubscribers, listSubscribers),
    route(endpoints.getSubscription, getSubscription),
    route(endpoints.getIncome, getIncome),
    route(endpoints.getPromotionMoney, getPromotionMoney),
  ],
  jobs: [remindOfEndingSubscriptions],
};
