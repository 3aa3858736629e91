import type { MediaLink } from '@studio/domain/media/endpoints';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from './Icon.tsx';
import { MediaImage } from './MediaImage.tsx';
import { radius, useColors } from './theme.ts';

const THUMBNAIL_SIZE = 56;

/** Leads a row. The icon stands in while there is no picture. */
export function Thumbnail({ link, icon }: { link: MediaLink | null; icon: LucideIcon }): ReactElement {
  const backgroundColor = useColors().fill;

  if (!link) return <IconTile icon={icon} tone="muted" size={THUMBNAIL_SIZE} />;
  return <MediaImage link={link} style={[styles.thumbnail, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.thumbnail },
});
