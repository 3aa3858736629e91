import type { DesignNoticeKind } from '@studio/domain/designTasks/designTask';
import Palette from 'lucide-react-native/icons/palette';
import type { Link, OpenRecord } from '../../navigation/links.ts';

export const designTasksLink: Link = {
  label: { en: 'Design tasks', ar: 'مهام التصميم' },
  icon: Palette,
  open: (navigation) => navigation.navigate('DesignTasks'),
};

export const openDesignTask: OpenRecord = (navigation, id) => navigation.navigate('DesignTask', { id });

export const designNoticeTargets: Record<DesignNoticeKind, OpenRecord> = {
  design_requested: openDesignTask,
  design_changed: openDesignTask,
  design_delivered: openDesignTask,
  design_returned: openDesignTask,
  design_accepted: openDesignTask,
  design_overdue: openDesignTask,
  // The designer who lost the task can no longer read it.
  design_withdrawn: designTasksLink.open,
};
