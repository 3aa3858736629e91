import { OpenEditRequestsScreen } from './editRequests/OpenEditRequests.tsx';
import { ReviewScreen } from './ReviewScreen.tsx';

export const videoScreens = { Review: ReviewScreen, OpenEditRequests: OpenEditRequestsScreen };
