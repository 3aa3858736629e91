import DoorOpen from 'lucide-react-native/icons/door-open';
import type { Link, OpenRecord } from '../../navigation/links.ts';

export const visitorsLink: Link = {
  label: { en: "Today's visitors", ar: 'زوار اليوم' },
  icon: DoorOpen,
  open: (navigation) => navigation.navigate('Visitors'),
};

export const openVisitor: OpenRecord = (navigation, visitorId) =>
  navigation.navigate('Visitor', { visitorId });

export const visitorNoticeTargets: Record<string, OpenRecord> = { visitor: openVisitor };
