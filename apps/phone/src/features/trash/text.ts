import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  delete: { en: 'Delete', ar: 'حذف' },
  moveToTrash: { en: 'Move to the trash', ar: 'نقل إلى سلة المحذوفات' },
  moved: { en: 'Moved to the trash', ar: 'تم النقل إلى سلة المحذوفات' },
  reason: { en: 'Reason', ar: 'السبب' },
  because: { en: 'Reason: {{reason}}', ar: 'السبب: {{reason}}' },
  restore: { en: 'Restore', ar: 'استعادة' },
  restored: { en: 'Restored', ar: 'تمت الاستعادة' },
  emptyHint: {
    en: 'What is deleted stays here with its reason, and can be restored.',
    ar: 'يبقى ما يُحذف هنا مع سببه، ويمكن استعادته.',
  },
});
