import type { StageEvent } from '@studio/domain/episodes/episode';
import { defineText } from '../../../language/defineText.ts';

export const useEventText = defineText<StageEvent['kind']>({
  created: { en: 'Created by {{name}}', ar: 'أُنشئت بواسطة {{name}}' },
  started: { en: 'Started by {{name}}', ar: 'بدأت بواسطة {{name}}' },
  finished: { en: 'Finished by {{name}}', ar: 'أُنجزت بواسطة {{name}}' },
  approved: { en: 'Approved by {{name}}', ar: 'اعتُمدت بواسطة {{name}}' },
  finished_unapproved: {
    en: 'Finished by {{name}}. The client did not approve',
    ar: 'أُنجزت بواسطة {{name}} دون موافقة العميل',
  },
  postponed: { en: 'Postponed to {{time}} by {{name}}', ar: 'أُجّلت إلى {{time}} بواسطة {{name}}' },
  deadline_changed: {
    en: 'Deadline moved to {{time}} by {{name}}',
    ar: 'نُقل الموعد إلى {{time}} بواسطة {{name}}',
  },
  promotion_started: { en: 'Promotion started by {{name}}', ar: 'بدأ الترويج بواسطة {{name}}' },
  promotion_stopped: { en: 'Promotion stopped by {{name}}', ar: 'أُوقف الترويج بواسطة {{name}}' },
});
