import type { ProtocolNoticeKind } from '@studio/domain/protocolTasks/endpoints';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { Link, OpenRecord } from '../../navigation/links.ts';

export const protocolTasksLink: Link = {
  label: { en: 'Protocol tasks', ar: 'مهام البروتوكول' },
  icon: ListChecks,
  open: (navigation) => navigation.navigate('ProtocolTasks', {}),
};

export const myProtocolTasksLink: Link = {
  label: { en: 'My protocol tasks', ar: 'مهام البروتوكول المسندة إليّ' },
  icon: ListChecks,
  open: (navigation) => navigation.navigate('ProtocolTasks', { mine: true }),
};

export const openProtocolTask: OpenRecord = (navigation, taskId) =>
  navigation.navigate('ProtocolTask', { taskId });

export const protocolNoticeTargets: Record<ProtocolNoticeKind, OpenRecord> = {
  protocol_task_assigned: openProtocolTask,
  protocol_task_changed: openProtocolTask,
  protocol_task_overdue: openProtocolTask,
  protocol_task_done: openProtocolTask,
};
