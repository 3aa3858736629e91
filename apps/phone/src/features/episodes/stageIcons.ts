import type { Stage } from '@studio/domain/episodes/stages';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Megaphone from 'lucide-react-native/icons/megaphone';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Scissors from 'lucide-react-native/icons/scissors';
import Send from 'lucide-react-native/icons/send';
import Video from 'lucide-react-native/icons/video';

export const STAGE_ICONS: Record<Stage, LucideIcon> = {
  prep: NotebookPen,
  filming: Video,
  editing: Scissors,
  publishing: Send,
  promotion: Megaphone,
  results: ChartColumn,
};
