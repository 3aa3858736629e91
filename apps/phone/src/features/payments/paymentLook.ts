import type { Payment } from '@studio/domain/payments/endpoints';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';

const LOOKS = {
  pending: { label: 'pending', hint: 'pendingHint', tone: 'warning', icon: Hourglass },
  inReview: { label: 'inReview', hint: 'inReviewHint', tone: 'warning', icon: Hourglass },
  paid: { label: 'paid', hint: 'paidHint', tone: 'success', icon: CircleCheck },
  failed: { label: 'failed', hint: 'failedHint', tone: 'danger', icon: CircleX },
} as const;

export function paymentLook({ status, needsReview }: Payment): (typeof LOOKS)[keyof typeof LOOKS] {
  return LOOKS[needsReview ? 'inReview' : status];
}
