import { OpenEditRequestsScreen } from './editRequests/OpenEditRequestsScreen.tsx';
import { ReviewScreen } from './ReviewScreen.tsx';

export const videoScreens = { Review: ReviewScreen, OpenEditRequests: OpenEditRequestsScreen };
