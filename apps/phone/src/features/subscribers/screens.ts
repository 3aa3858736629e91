import { SubscribersScreen } from './SubscribersScreen.tsx';
import { SubscriptionScreen } from './SubscriptionScreen.tsx';

export const subscriberScreens = { Subscribers: SubscribersScreen, Subscription: SubscriptionScreen };
