import { IMAGE_FILES, type MediaLink } from '@studio/domain/media/endpoints';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useApi } from '../api/api.ts';

interface MediaImageProps {
  link: MediaLink;
  size?: keyof typeof IMAGE_FILES;
  fit?: 'cover' | 'contain';
  label?: string;
  style: ImageProps['style'];
}

/** Cached on the phone by the media's id, since its link changes from day to day. */
export function MediaImage({
  link,
  size = 'thumbnail',
  fit = 'cover',
  label,
  style,
}: MediaImageProps): ReactElement {
  const source = { uri: useApi().mediaUrl(link, IMAGE_FILES[size]), cacheKey: `${link.id}-${size}` };

  return (
    <Image
      source={source}
      recyclingKey={link.id}
      cachePolicy="memory-disk"
      contentFit={fit}
      accessibilityLabel={label}
      style={style}
    />
  );
}
