import { FeedScreen } from './FeedScreen.tsx';

export const notificationScreens = { Feed: FeedScreen };
