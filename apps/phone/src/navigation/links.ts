import type { NavigationProp } from '@react-navigation/native';
import type { Bilingual } from '@studio/domain/language/language';
import type { LucideIcon } from 'lucide-react-native';

export type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;

/** A way into a screen, for a panel to list. */
export interface Link {
  label: Bilingual;
  icon: LucideIcon;
  open(navigation: Navigation): void;
}

export type OpenRecord = (navigation: Navigation, refId: string) => void;
