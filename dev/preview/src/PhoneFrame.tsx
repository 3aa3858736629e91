import type { Locale } from '@studio/phone/src/device/locale.ts';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const WIDEST_PHONE = 440;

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
      {children}
    </View>
  );
}
