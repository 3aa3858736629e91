import { AdvanceFormScreen, ExceptionFormScreen, LeaveFormScreen } from './formScreens.tsx';
import { AdvancesScreen, AssistantPanelScreen, MyRequestsScreen, RequestsScreen } from './listScreens.tsx';
import { RequestScreen } from './RequestScreen.tsx';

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
