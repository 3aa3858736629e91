import { defineText } from '../../language/defineText.ts';

export const useText = defineText({
  subscription: { en: 'Subscription', ar: 'الاشتراك' },
  all: { en: 'All', ar: 'الكل' },
  active: { en: 'Active', ar: 'فعّال' },
  expiring: { en: 'Expiring', ar: 'ينتهي قريباً' },
  expired: { en: 'Expired', ar: 'منتهٍ' },
  no_contract: { en: 'No contract', ar: 'بلا عقد' },
  in_debt: { en: 'In debt', ar: 'عليه مبلغ' },
  behind: { en: 'Behind on posts', ar: 'منشورات متأخرة' },
  until: { en: 'Until {{day}}', ar: 'لغاية {{day}}' },
  ended: { en: 'Ended {{day}}', ar: 'انتهى في {{day}}' },
  lastDay: { en: 'Today is the last day', ar: 'اليوم آخر يوم' },
  notSigned: { en: 'No contract has been signed yet.', ar: 'لم يُوقَّع عقد بعد.' },
  daysLeft: {
    en: { one: '1 day left', other: '{{count}} days left' },
    ar: {
      one: 'بقي يوم واحد',
      two: 'بقي يومان',
      few: 'بقيت {{count}} أيام',
      many: 'بقي {{count}} يوماً',
      other: 'بقي {{count}} يوم',
    },
  },
  postsBehind: {
    en: { one: '1 post behind', other: '{{count}} posts behind' },
    ar: {
      one: 'منشور متأخر',
      two: 'منشوران متأخران',
      few: '{{count}} منشورات متأخرة',
      many: '{{count}} منشوراً متأخراً',
      other: '{{count}} منشور متأخر',
    },
  },
  owes: { en: 'Owes {{amount}}', ar: 'عليه {{amount}}' },
  balance: { en: 'Balance to pay', ar: 'المبلغ المتبقي' },
  paidUp: { en: 'Paid in full', ar: 'مسدَّد بالكامل' },
  expiringSoon: { en: 'Expiring subscribers', ar: 'اشتراكات تنتهي قريباً' },
  noneExpiring: { en: 'No subscription ends this week', ar: 'لا اشتراك ينتهي هذا الأسبوع' },

  collected: { en: 'Collected this month', ar: 'المقبوض هذا الشهر' },
  promotionApart: { en: 'Promotion money, apart', ar: 'مبالغ الترويج، منفصلة' },
  owedByClients: { en: 'Owed by all clients', ar: 'ديون جميع العملاء' },
  promotionThisMonth: { en: 'Promotion money this month', ar: 'مبالغ الترويج هذا الشهر' },
  promotionTotal: { en: 'Received in total', ar: 'مجموع المستلم' },
  promotionBudgeted: { en: 'Used by budgets', ar: 'المخصص للميزانيات' },
  emptyHint: {
    en: 'Clients are listed here with their subscription and what they owe.',
    ar: 'يظهر العملاء هنا مع اشتراكاتهم والمبالغ المتبقية عليهم.',
  },
});
