import { ROLE_NAMES, type StaffRole } from '@studio/domain/people/roles';
import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Coffee from 'lucide-react-native/icons/coffee';
import Handshake from 'lucide-react-native/icons/handshake';
import Megaphone from 'lucide-react-native/icons/megaphone';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Palette from 'lucide-react-native/icons/palette';
import Scissors from 'lucide-react-native/icons/scissors';
import Send from 'lucide-react-native/icons/send';
import Shield from 'lucide-react-native/icons/shield';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { LinkMenu } from '../../navigation/LinkMenu.tsx';
import type { Link } from '../../navigation/links.ts';
import { Screen, useCommonText } from '../../ui/index.ts';
import { otherRolesLink } from './links.ts';

function linkTo(role: StaffRole, icon: LucideIcon): Link {
  return { label: ROLE_NAMES[role], icon, open: (navigation) => navigation.navigate('RolePanel', { role }) };
}

const PRODUCTION_ROLES = [
  linkTo('operations', Clapperboard),
  linkTo('preparer', NotebookPen),
  linkTo('photographer', Camera),
  linkTo('editor', Scissors),
  linkTo('designer', Palette),
  linkTo('publisher', Send),
];

const OFFICE_ROLES = [
  linkTo('sales', Handshake),
  linkTo('marketing', Megaphone),
  linkTo('accounts', Calculator),
  linkTo('hr', Users),
  linkTo('pr', Coffee),
  linkTo('guard', Shield),
];

export function OtherRolesScreen(): ReactElement {
  const t = useCommonText();

  return (
    <Screen title={t(otherRolesLink.label)}>
      <LinkMenu links={PRODUCTION_ROLES} />
      <LinkMenu links={OFFICE_ROLES} />
    </Screen>
  );
}
