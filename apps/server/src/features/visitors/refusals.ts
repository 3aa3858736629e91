import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  photo_required: {
    status: 400,
    field: 'photoId',
    en: "Take the visitor's photo.",
    ar: 'التقط صورة الزائر.',
  },
});
