import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  notes: { en: 'Team notes', ar: 'ملاحظات الفريق' },
  note: { en: 'Note', ar: 'الملاحظة' },
  addNote: { en: 'Add a note', ar: 'إضافة ملاحظة' },
  editNote: { en: 'Edit the note', ar: 'تعديل الملاحظة' },
  deleteNote: { en: 'Delete the note', ar: 'حذف الملاحظة' },
  edited: { en: 'Edited', ar: 'معدّلة' },
  aboutClient: { en: 'About the client', ar: 'عن العميل' },
  whoReads: {
    en: 'Operations and the assigned team read these. The client does not.',
    ar: 'يقرؤها قسم العمليات والفريق المكلّف، ولا يراها العميل.',
  },
});
