import type { MediaLink } from '@studio/domain/media/endpoints';
import { StatusBar } from 'expo-status-bar';
import Cross from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button.tsx';
import { useCommonText } from './commonText.ts';
import { MediaImage } from './MediaImage.tsx';
import { FixedScheme, radius, useColors } from './theme.ts';
import { Touchable } from './Touchable.tsx';
import { Zoomable } from './Zoomable.tsx';

interface ViewableImageProps {
  link: MediaLink;
  label: string;
  size?: 'thumbnail' | 'full';
  style: StyleProp<ViewStyle>;
  onLongPress?(): void;
}

function Viewer({ link, label, onClose }: { link: MediaLink; label: string; onClose(): void }): ReactElement {
  const t = useCommonText();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.fill, { backgroundColor: colors.canvas, paddingTop: top, paddingBottom: bottom }]}>
        <IconButton icon={Cross} label={t('close')} onPress={onClose} />
        <Zoomable>
          <MediaImage link={link} size="full" fit="contain" label={label} style={styles.fill} />
        </Zoomable>
      </View>
    </Modal>
  );
}

/** An image that opens to the full screen when it is tapped. */
export function ViewableImage({ link, label, size, style, onLongPress }: ViewableImageProps): ReactElement {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setIsOpen(true)}
        onLongPress={onLongPress}
        style={[styles.frame, { backgroundColor: colors.fill }, style]}
      >
        <MediaImage link={link} size={size} style={styles.fill} />
      </Touchable>
      {isOpen && (
        <FixedScheme value="dark">
          <Viewer link={link} label={label} onClose={() => setIsOpen(false)} />
        </FixedScheme>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.thumbnail, overflow: 'hidden' },
  fill: { flex: 1 },
});
