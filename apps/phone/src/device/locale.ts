import type { Language } from '@studio/domain/language/language';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

export interface Locale {
  phoneLanguage(): Language;
  /** A change restarts the app and never returns, so save whatever matters first. */
  setRightToLeft(isRightToLeft: boolean): Promise<void>;
}

export const locale: Locale = {
  phoneLanguage: () => (getLocales()[0].languageCode === 'ar' ? 'ar' : 'en'),

  async setRightToLeft(isRightToLeft) {
    if (I18nManager.isRTL === isRightToLeft) return;

    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    await reloadAppAsync('The layout direction changed');
    // The reload has only been asked for. Whatever the caller does next belongs after it.
    await new Promise(() => undefined);
  },
};
