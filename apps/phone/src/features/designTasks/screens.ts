import { DesignTaskFormScreen } from './DesignTaskFormScreen.tsx';
import { DesignTaskScreen } from './DesignTaskScreen.tsx';
import { DesignTasksScreen } from './DesignTasksScreen.tsx';

export const designTaskScreens = {
  DesignTasks: DesignTasksScreen,
  DesignTask: DesignTaskScreen,
  DesignTaskForm: DesignTaskFormScreen,
};
