import type { RequestNoticeKind } from '@studio/domain/requests/request';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { Link, OpenRecord } from '../../navigation/links.ts';

export const myRequestsLink: Link = {
  label: { en: 'Leave and advances', ar: 'الإجازات والسلف' },
  icon: ClipboardList,
  open: (navigation) => navigation.navigate('MyRequests'),
};

export const requestsLink: Link = {
  label: { en: 'Requests', ar: 'الطلبات' },
  icon: ClipboardList,
  open: (navigation) => navigation.navigate('Requests'),
};

export const assistantPanelLink: Link = {
  label: { en: 'Assistant panel', ar: 'لوحة المساعد' },
  icon: Sparkles,
  open: (navigation) => navigation.navigate('AssistantPanel'),
};

export const advancesLink: Link = {
  label: { en: 'Advances', ar: 'السلف' },
  icon: HandCoins,
  open: (navigation) => navigation.navigate('Advances'),
};

export const openRequest: OpenRecord = (navigation, requestId) =>
  navigation.navigate('Request', { requestId });

export const requestNoticeTargets: Record<RequestNoticeKind, OpenRecord> = {
  verdict: openRequest,
  referral: openRequest,
  request_decided: openRequest,
  advance_to_pay: openRequest,
  advance_paid_out: openRequest,
};
