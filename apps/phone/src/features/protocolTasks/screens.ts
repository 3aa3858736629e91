import { ProtocolTaskFormScreen } from './ProtocolTaskFormScreen.tsx';
import { ProtocolTaskScreen } from './ProtocolTaskScreen.tsx';
import { ProtocolTasksScreen } from './ProtocolTasksScreen.tsx';

export const protocolTaskScreens = {
  ProtocolTasks: ProtocolTasksScreen,
  ProtocolTask: ProtocolTaskScreen,
  ProtocolTaskForm: ProtocolTaskFormScreen,
};
