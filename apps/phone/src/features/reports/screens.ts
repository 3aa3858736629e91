import { ClientJourneyScreen } from './ClientJourneyScreen.tsx';
import { ClientJourneysScreen } from './ClientJourneysScreen.tsx';
import { ReportScreen } from './ReportScreen.tsx';
import { ReportsScreen } from './ReportsScreen.tsx';

export const reportScreens = {
  Reports: ReportsScreen,
  Report: ReportScreen,
  ClientJourneys: ClientJourneysScreen,
  ClientJourney: ClientJourneyScreen,
};
