import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useColors } from './theme.ts';
import { useOpeningScroll, type ViewRef } from './useOpeningScroll.ts';

/** How much of the bottom of the screen the floating bar covers. */
export const FloatingBarClearance = createContext(0);

/** The room to leave under the last thing on a screen. */
export function useBottomClearance(): number {
  return useSafeAreaInsets().bottom + use(FloatingBarClearance) + space.lg;
}

export interface PageProps {
  children: ReactNode;
  /** The main button, which stays in view and above the keyboard. */
  footer?: ReactNode;
  /** Leaves scrolling and padding to the list inside. */
  holdsList?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** The part of a long page that must be in view when it opens. */
  opensAt?: ViewRef;
}

export function Page({ children, footer, holdsList, refreshControl, opensAt }: PageProps): ReactElement {
  const colors = useColors();
  const clearance = useBottomClearance();
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrolling, content } = useOpeningScroll(opensAt);

  return (
    <View style={[styles.page, { backgroundColor: colors.canvas }]}>
      {holdsList ? (
        children
      ) : (
        <KeyboardAwareScrollView
          {...scrolling}
          bottomOffset={footerHeight + space.xl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          <View {...content} style={[styles.content, { paddingBottom: footer ? space.lg : clearance }]}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: clearance - space.md }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: clearance, backgroundColor: colors.canvas }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
});
