import type { Bilingual } from '@studio/domain/language/language';
import { formatNumber } from '@studio/domain/language/typing';
import { MAX_PRICE_ROWS, type ProblemCause } from '@studio/domain/programs/prices';

export const MAX_NAME_LENGTH = 300;

const MOST_ROWS = formatNumber(MAX_PRICE_ROWS);

/** Why a whole file cannot be read. */
export const FILE_FAULTS = {
  empty_file: {
    status: 400,
    en: 'The file is empty. It needs a "Name" and a "Price" column, with a row for each item.',
    ar: 'الملف فارغ. يجب أن يحتوي على عمودَي «الاسم» و«السعر» وصف لكل بند.',
  },
  old_excel_file: {
    status: 400,
    en: 'This is an old .xls file, or it has a password. In Excel choose Save As, then "Excel Workbook (.xlsx)", with no password.',
    ar: 'هذا ملف xls قديم أو محمي بكلمة مرور. في إكسل اختر «حفظ باسم» ثم صيغة xlsx من دون كلمة مرور.',
  },
  not_utf8: {
    status: 400,
    en: 'This is neither UTF-8 text nor an xlsx workbook. In Excel choose Save As, then "CSV UTF-8" or "Excel Workbook (.xlsx)".',
    ar: 'هذا الملف ليس نصاً بترميز UTF-8 ولا مصنّف xlsx. في إكسل اختر «حفظ باسم» ثم صيغة CSV UTF-8 أو صيغة xlsx.',
  },
  broken_workbook: {
    status: 400,
    en: 'This file is damaged or is not an xlsx workbook. Open it and choose Save As, then "Excel Workbook (.xlsx)".',
    ar: 'الملف تالف أو ليس مصنّف xlsx. افتحه واختر «حفظ باسم» ثم صيغة xlsx.',
  },
  broken_quotes: {
    status: 400,
    en: 'A quotation mark in row {{row}} is not closed properly. Correct it, or save the file as "Excel Workbook (.xlsx)".',
    ar: 'في الصف {{row}} علامة اقتباس غير مغلقة بشكل صحيح. صحّحها أو احفظ الملف بصيغة xlsx.',
  },
  no_price_column: {
    status: 400,
    en: 'No price column was found. Put the heading "Price" above the prices and "Name" above the items, then save the file again.',
    ar: 'لم يُعثر على عمود السعر. ضع العنوان «السعر» فوق الأسعار و«الاسم» فوق البنود، ثم احفظ الملف من جديد.',
  },
  no_name_column: {
    status: 400,
    en: 'No name column was found. Put the heading "Name" above the items, in the same row as "Price", then save the file again.',
    ar: 'لم يُعثر على عمود الاسم. ضع العنوان «الاسم» فوق البنود في صف العنوان «السعر» نفسه، ثم احفظ الملف من جديد.',
  },
  several_price_columns: {
    status: 400,
    en: 'Several columns could be the price: {{headings}}. Keep only one of them, then save the file again.',
    ar: 'أكثر من عمود يمكن أن يكون السعر: {{headings}}. أبقِ واحداً منها فقط، ثم احفظ الملف من جديد.',
  },
  shortened_prices: {
    status: 400,
    en: 'The prices are given in thousands or millions. Write them in full under the heading "Price", then save the file again.',
    ar: 'الأسعار مكتوبة بالآلاف أو الملايين. اكتبها كاملة تحت العنوان «السعر»، ثم احفظ الملف من جديد.',
  },
  too_many_rows: {
    status: 413,
    en: `The file has more than ${MOST_ROWS} rows. Split it between several programs.`,
    ar: `في الملف أكثر من ${MOST_ROWS} صف. قسّمه على عدة برامج.`,
  },
  sheet_too_large: {
    status: 413,
    en: 'This sheet is too large to read. Copy only the names and prices into a new file.',
    ar: 'هذه الورقة أكبر من أن تُقرأ. انسخ الأسماء والأسعار فقط إلى ملف جديد.',
  },
};

export interface FileFault {
  code: keyof typeof FILE_FAULTS;
  values?: Record<string, string | number>;
}

/** Thrown in the reading thread. A `Refusal` could not be handed from there to the request. */
export class UnreadableFile extends Error {
  readonly fault: FileFault;

  constructor(code: FileFault['code'], values?: FileFault['values']) {
    super(code);
    this.fault = { code, values };
  }
}

/** Why one row cannot be read. */
export const ROW_FAULTS: Record<ProblemCause, Bilingual> = {
  no_name: { en: 'The name is missing.', ar: 'الاسم مفقود.' },
  long_name: {
    en: `The name is longer than ${MAX_NAME_LENGTH} characters.`,
    ar: `الاسم أطول من ${MAX_NAME_LENGTH} حرف.`,
  },
  total: { en: 'This is a total, not an item.', ar: 'هذا مجموع وليس بنداً.' },
  split_cells: {
    en: 'A comma seems to have split a cell. Put that cell in quotation marks.',
    ar: 'يبدو أن فاصلة قسمت إحدى الخلايا. ضع تلك الخلية بين علامتي اقتباس.',
  },
  no_price: { en: 'The price is missing, or its formula failed.', ar: 'السعر مفقود أو في معادلته خطأ.' },
  not_a_number: { en: 'The price is not a number.', ar: 'السعر ليس رقماً.' },
  ambiguous_number: {
    en: 'The dot could mark thousands or cents. Write it like 1250 or 1.25.',
    ar: 'النقطة قد تعني الآلاف أو السنتات. اكتب السعر مثل 1250 أو 1.25',
  },
  rounded_number: {
    en: 'A price written with an E may have lost digits. Write it in full.',
    ar: 'السعر المكتوب بالصيغة العلمية قد يكون فقد بعض أرقامه. اكتبه كاملاً.',
  },
  too_precise: {
    en: 'Dinars have no decimals, and dollars two. Round the price, or name its currency.',
    ar: 'الدينار بلا كسور والدولار بمرتبتين عشريتين. قرّب السعر أو اذكر عملته.',
  },
  out_of_range: { en: 'The price is negative or too large.', ar: 'السعر سالب أو كبير جداً.' },
  other_currency: {
    en: 'The currency is neither Iraqi dinars nor US dollars.',
    ar: 'العملة ليست الدينار العراقي ولا الدولار الأمريكي.',
  },
  two_currencies: { en: 'The row names both dinars and dollars.', ar: 'الصف يذكر الدينار والدولار معاً.' },
};
