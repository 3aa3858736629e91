import type { ReactElement } from 'react';
import { MyProtocolTasks } from '../features/protocolTasks/MyProtocolTasks.tsx';
import { PanelTasks } from './PanelTasks.tsx';

export function TasksTab(): ReactElement {
  return <PanelTasks above={<MyProtocolTasks />} />;
}
