import { useRef, type ComponentProps, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollView, KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export type ViewRef = RefObject<ComponentRef<typeof View> | null>;

interface OpeningScroll {
  scrolling: Pick<ComponentProps<typeof KeyboardAwareScrollView>, 'ref' | 'onLayout' | 'onTouchStart'>;
  content: { ref: ViewRef; onLayout(): void };
}

/**
 * Scrolls just far enough to show the target. What lies above it may still be loading, so the target is kept
 * in view until the person first touches the page.
 */
export function useOpeningScroll(target: ViewRef | undefined): OpeningScroll {
  const insets = useSafeAreaInsets();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content: ViewRef = useRef(null);
  const windowHeight = useRef(0);
  const wasTouched = useRef(false);

  function showTarget(): void {
    if (wasTouched.current || !content.current) return;

    target?.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const roomAbove = Math.max(0, windowHeight.current - insets.bottom - height);
      scrollView.current?.scrollTo({ y: Math.max(0, top - roomAbove), animated: false });
    });
  }

  return {
    content: { ref: content, onLayout: showTarget },
    scrolling: {
      ref: scrollView,
      onLayout({ nativeEvent }) {
        windowHeight.current = nativeEvent.layout.height;
        showTarget();
      },
      onTouchStart() {
        wasTouched.current = true;
      },
    },
  };
}
