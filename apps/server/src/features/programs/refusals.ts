import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  no_readable_row: {
    en: 'No row of this file can be read, so the prices stay as they were.',
    ar: 'لا يوجد في هذا الملف صف يمكن قراءته، لذلك بقيت الأسعار كما هي.',
  },
});
