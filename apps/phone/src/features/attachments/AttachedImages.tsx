import type { MediaLink } from '@studio/domain/media/endpoints';
import { Image } from 'expo-image';
import Cross from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile, Inline, MediaImage, radius, space, Touchable } from '../../ui/index.ts';
import type { Attachment } from './attachment.ts';
import { useText } from './text.ts';

interface AttachedImagesProps<Picture> {
  images: Picture[];
  onImagesChange(images: Picture[]): void;
}

/** A form's images, whether still on the phone or already saved. A tap removes one. */
export function AttachedImages<Picture extends Attachment | MediaLink>({
  images,
  onImagesChange,
}: AttachedImagesProps<Picture>): ReactElement {
  const t = useText();

  return (
    <Inline wrap>
      {images.map((image: Attachment | MediaLink, index) => (
        <Touchable
          key={image.id}
          aria-label={t('removeImage', { number: index + 1 })}
          onPress={() => onImagesChange(images.filter(({ id }) => id !== image.id))}
        >
          {'file' in image ? (
            <Image source={{ uri: image.file.uri }} style={styles.image} />
          ) : (
            <MediaImage link={image} style={styles.image} />
          )}
          <View style={styles.remove}>
            <IconTile icon={Cross} tone="muted" size={24} />
          </View>
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  image: { width: 72, height: 72, borderRadius: radius.thumbnail },
  remove: { position: 'absolute', top: space.xs, end: space.xs },
});
