import type { Locale } from '@studio/phone/src/device/locale.ts';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const WIDEST_PHONE = 440;

// On a phone a multiline input starts at one line and grows with its text.
const GROWING_INPUTS = 'textarea { field-sizing: content }';

const useDirection = create(() => ({ dir: 'ltr' }));

export const locale: Locale = {
  phoneLanguage: () => (navigator.language.startsWith('ar') ? 'ar' : 'en'),

  async setRightToLeft(isRightToLeft) {
    document.dir = isRightToLeft ? 'rtl' : 'ltr';
    useDirection.setState({ dir: document.dir });
  },
};

/** Gives the app a phone's width, and the direction that a phone would take from the system. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      {...useDirection()}
      style={{ flex: 1, width: '100%', maxWidth: WIDEST_PHONE, marginHorizontal: 'auto' }}
    >
      <style>{GROWING_INPUTS}</style>
      {children}
    </View>
  );
}
