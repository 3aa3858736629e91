import type { Bilingual } from '@studio/domain/language/language';
import type { ComponentType, ReactNode } from 'react';
import type { Link } from '../navigation/links.ts';

export interface LinkGroup {
  title: Bilingual;
  links: Link[];
}

/** What one role sees inside the shell that all roles share. */
export interface Panel {
  /** The top card of Home, with the person's most pressing work. */
  lead?: ComponentType;
  /** Up to four. */
  shortcuts: Link[];
  /** The rest of Home. */
  cards: ComponentType[];
  /** Tasks is either the role's one list, with a few links above it, or a menu. */
  tasks: { list: ComponentType<{ above?: ReactNode }>; links: Link[] } | { menu: LinkGroup[] };
}
