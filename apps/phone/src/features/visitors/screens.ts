import { VisitorScreen } from './VisitorScreen.tsx';
import { VisitorsScreen } from './VisitorsScreen.tsx';

export const visitorScreens = { Visitors: VisitorsScreen, Visitor: VisitorScreen };
