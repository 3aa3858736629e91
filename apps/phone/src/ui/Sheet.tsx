import Cross from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button.tsx';
import { useCommonText } from './commonText.ts';
import { FailedParts } from './FailedParts.tsx';
import { FloatingBarClearance } from './Page.tsx';
import { Text } from './Text.tsx';
import { FLOATING_SHADOW, radius, space, useColors } from './theme.ts';
import { Toast } from './Toast.tsx';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Makes the sheet tall, and leaves scrolling and padding to the list inside it. */
  holdsList?: boolean;
}

/** Open for as long as it is mounted. */
export function Sheet({ title, onClose, children, holdsList }: SheetProps): ReactElement {
  const t = useCommonText();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top + space.xxl }]}
        >
          <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              holdsList && styles.tall,
              { backgroundColor: colors.canvas, borderColor: colors.hairline },
            ]}
          >
            <View style={styles.header}>
              <Text variant="heading" role="heading" lines={2}>
                {title}
              </Text>
              <IconButton icon={Cross} label={t('close')} color="muted" onPress={onClose} />
            </View>
            <FailedParts>
              {holdsList ? (
                <FloatingBarClearance value={0}>{children}</FloatingBarClearance>
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
                >
                  {children}
                </ScrollView>
              )}
            </FailedParts>
          </View>
        </KeyboardAvoidingView>
        <Toast />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderWidth: StyleSheet.hairlineWidth,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  tall: { flex: 1, maxHeight: 620 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.sm,
    paddingTop: space.md,
    paddingStart: space.lg,
  },
  content: { gap: space.lg, paddingHorizontal: space.lg },
});
