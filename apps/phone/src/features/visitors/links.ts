import type { VisitorNoticeKind } from '@studio/domain/notifications/kinds';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { Link, OpenRecord } from '../../navigation/links.ts';

export const visitorsLink: Link = {
  label: { en: "Today's visitors", ar: 'زوار اليوم' },
  icon: DoorOpen,
  open: (navigation) => navigation.navigate('Visitors'),
};

export const openVisitor: OpenRecord = (navigation, visitorId) =>
  navigation.navigate('Visitor', { visitorId });

export const visitorNoticeTargets: Record<VisitorNoticeKind, OpenRecord> = { visitor: openVisitor };
