import { IMAGE_FILES, type MediaLink } from '@studio/domain/media/endpoints';
import { Image, type ImageProps, type ImageSource } from 'expo-image';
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
  const api = useApi();

  function sourceOf(wanted: keyof typeof IMAGE_FILES): ImageSource {
    return { uri: api.mediaUrl(link, IMAGE_FILES[wanted]), cacheKey: `${link.id}-${wanted}` };
  }

  return (
    <Image
      source={sourceOf(size)}
      // On a weak network, or with none, the thumbnail stands in for the full picture.
      placeholder={size === 'full' ? sourceOf('thumbnail') : undefined}
      placeholderContentFit={fit}
      recyclingKey={link.id}
      cachePolicy="memory-disk"
      contentFit={fit}
      accessible={label !== undefined}
      accessibilityLabel={label}
      style={style}
    />
  );
}
