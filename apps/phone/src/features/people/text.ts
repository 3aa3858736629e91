import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  staff: { en: 'Staff', ar: 'الموظفون' },
  clients: { en: 'Clients', ar: 'العملاء' },
  newLogin: { en: 'New login', ar: 'حساب جديد' },
  editLogin: { en: 'Edit login', ar: 'تعديل الحساب' },
  createLogin: { en: 'Create login', ar: 'إنشاء الحساب' },
  name: { en: 'Full name', ar: 'الاسم الكامل' },
  username: { en: 'Username', ar: 'اسم المستخدم' },
  role: { en: 'Role', ar: 'الدور' },
  department: { en: 'Department', ar: 'القسم' },
  noDepartments: { en: 'Add departments from Tasks first.', ar: 'أضف الأقسام من المهام أولاً.' },
  client: { en: 'Belongs to', ar: 'يتبع العميل' },
  status: { en: 'Status', ar: 'الحالة' },
  active: { en: 'Active', ar: 'نشط' },
  deactivated: { en: 'Deactivated', ar: 'معطّل' },
  awaitingPassword: { en: 'Password not set', ar: 'لم يختر كلمة مرور' },
  resetPassword: { en: 'Reset password', ar: 'إعادة تعيين كلمة المرور' },
  resetTitle: { en: 'Reset the password of {{name}}?', ar: 'إعادة تعيين كلمة مرور {{name}}؟' },
  resetMessage: {
    en: 'They are signed out everywhere, and you get a one-use password to give them.',
    ar: 'سيُسجَّل الخروج من كل الأجهزة، وتحصل على كلمة مرور لمرة واحدة لتسليمها.',
  },
  deactivate: { en: 'Deactivate', ar: 'تعطيل الحساب' },
  deactivateTitle: { en: 'Deactivate {{name}}?', ar: 'تعطيل حساب {{name}}؟' },
  deactivateMessage: {
    en: 'They are signed out at once, and their open work shows as unassigned.',
    ar: 'سيُسجَّل الخروج فوراً، وتظهر الأعمال المفتوحة بلا مسؤول.',
  },
  reactivate: { en: 'Reactivate', ar: 'إعادة التفعيل' },
  reactivateQuestion: { en: 'Reactivate this login?', ar: 'هل تعيد تفعيل هذا الحساب؟' },
  reactivateConsequence: {
    en: 'Their pay counts as if they had never left. For someone who is hired again, add a new login.',
    ar: 'سيُحتسب الراتب كأن الموظف لم يترك العمل. من يُعيَّن من جديد يُضاف له حساب جديد.',
  },
  oneUsePassword: { en: 'One-use password', ar: 'كلمة مرور لمرة واحدة' },
  handOver: {
    en: 'Pass this on now: it is not shown again. It works until {{time}}, and the app then asks them to choose their own.',
    ar: 'سلّمها الآن فلن تظهر مرة أخرى. تعمل حتى {{time}}، وعند الدخول يطلب التطبيق اختيار كلمة مرور خاصة.',
  },
  copy: { en: 'Copy the sign-in details', ar: 'نسخ بيانات الدخول' },
  moveHint: {
    en: 'Choosing another client signs this person out and clears their notifications.',
    ar: 'اختيار عميل آخر يسجّل خروج صاحب الحساب ويمسح إشعاراته.',
  },
  clientInTrash: {
    en: 'Its client is in the trash. Restore the client, or edit the login to choose another.',
    ar: 'عميل هذا الحساب في سلة المحذوفات. استعده، أو عدّل الحساب واختر عميلاً آخر.',
  },
  nobody: {
    en: 'Nobody has this role yet. Management adds staff.',
    ar: 'لا أحد يشغل هذا الدور بعد. الإدارة تضيف الموظفين.',
  },
});
