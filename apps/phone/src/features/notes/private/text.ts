import { defineText } from '../../../language/defineText.ts';

export const useText = defineText({
  privateNote: { en: 'Private note', ar: 'ملاحظة خاصة' },
  add: { en: 'Add a private note', ar: 'إضافة ملاحظة خاصة' },
  onlyYou: { en: 'Only you can read these. Management cannot.', ar: 'لا يقرؤها أحد غيرك، ولا حتى الإدارة.' },
  client: { en: 'Client', ar: 'العميل' },
  note: { en: 'Note', ar: 'الملاحظة' },
  reminder: { en: 'Reminder', ar: 'التذكير' },
  reminders: { en: 'Reminders', ar: 'التذكيرات' },
  remindsAt: { en: 'Reminder {{time}}', ar: 'تذكير {{time}}' },
  noReminders: { en: 'No reminder is coming', ar: 'لا تذكيرات قادمة' },
  removeReminder: { en: 'Remove the reminder', ar: 'إزالة التذكير' },
  everyDay: { en: 'All days', ar: 'كل الأيام' },
  openEpisode: { en: 'Open the episode', ar: 'افتح الحلقة' },
  delete: { en: 'Delete the note', ar: 'حذف الملاحظة' },
  deleteTitle: { en: 'Delete this note?', ar: 'هل تحذف هذه الملاحظة؟' },
  deleteMessage: { en: 'A private note cannot be restored.', ar: 'لا يمكن استعادة الملاحظة الخاصة.' },
});
