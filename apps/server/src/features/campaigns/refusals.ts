import { defineRefusals } from '../../http/refusals.ts';

export const refusal = defineRefusals({
  was_already_client: {
    en: 'They were a client before this conversation, so no campaign brought them.',
    ar: 'كان عميلاً قبل هذه المحادثة، فلا يُحسب لأي حملة.',
  },
});
