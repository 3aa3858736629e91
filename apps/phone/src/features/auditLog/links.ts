import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { Link } from '../../navigation/links.ts';

export const auditLogLink: Link = {
  label: { en: 'Audit log', ar: 'سجل التدقيق' },
  icon: ScrollText,
  open: (navigation) => navigation.navigate('AuditLog'),
};
