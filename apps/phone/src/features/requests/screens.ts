import { AdvanceFormScreen } from './AdvanceFormScreen.tsx';
import { AdvancesScreen } from './AdvancesScreen.tsx';
import { AssistantPanelScreen } from './AssistantPanelScreen.tsx';
import { ExceptionFormScreen } from './ExceptionFormScreen.tsx';
import { LeaveFormScreen } from './LeaveFormScreen.tsx';
import { MyRequestsScreen } from './MyRequestsScreen.tsx';
import { RequestScreen } from './RequestScreen.tsx';
import { RequestsScreen } from './RequestsScreen.tsx';

export const requestScreens = {
  MyRequests: MyRequestsScreen,
  Requests: RequestsScreen,
  AssistantPanel: AssistantPanelScreen,
  Advances: AdvancesScreen,
  Request: RequestScreen,
  LeaveForm: LeaveFormScreen,
  AdvanceForm: AdvanceFormScreen,
  ExceptionForm: ExceptionFormScreen,
};
