import { defineRefusals } from '../http/refusals.ts';

export const refusal = defineRefusals({
  unknown_purpose: {
    status: 400,
    en: 'The server takes no files for this purpose.',
    ar: 'لا يقبل الخادم ملفات لهذا الغرض.',
  },
  file_empty: { status: 400, en: 'This file is empty.', ar: 'هذا الملف فارغ.' },
  file_too_large: {
    status: 413,
    en: 'This file is too large. The limit is {{megabytes}} MB.',
    ar: 'هذا الملف كبير جداً. الحد الأعلى {{megabytes}} ميغابايت.',
  },
  already_uploaded: { en: 'This file has already been sent.', ar: 'سبق إرسال هذا الملف.' },
  upload_in_progress: {
    en: 'This upload has already begun. Resume it.',
    ar: 'بدأ رفع هذا الملف من قبل. تابع رفعه.',
  },
  upload_out_of_step: {
    en: 'The server holds a different part of this file. Resume the upload.',
    ar: 'لدى الخادم جزء مختلف من هذا الملف. تابع الرفع.',
  },
  storage_full: {
    status: 507,
    en: "The server's disk is full or cannot be written to. Tell management, then try again.",
    ar: 'قرص الخادم ممتلئ أو تتعذّر الكتابة عليه. أبلغ الإدارة ثم حاول مجدداً.',
  },
  upload_incomplete: { en: 'The file has not arrived whole yet.', ar: 'لم يصل الملف كاملاً بعد.' },
  upload_missing: { en: 'The file was not uploaded. Add it again.', ar: 'لم يُرفع الملف. أضفه من جديد.' },
  not_an_image: {
    status: 400,
    en: 'This image is damaged, has too many pixels, or is not a JPEG, PNG or WebP.',
    ar: 'هذه الصورة تالفة أو أبعادها كبيرة جداً أو ليست بصيغة JPEG أو PNG أو WebP.',
  },
  not_a_recording: {
    status: 400,
    en: 'This recording is damaged or has no sound. Record it again.',
    ar: 'هذا التسجيل تالف أو بلا صوت. سجّله من جديد.',
  },
});
