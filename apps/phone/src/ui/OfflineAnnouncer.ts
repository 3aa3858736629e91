import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsOnline } from '../api/api.ts';
import { useCommonText } from './commonText.ts';

/** Tells a screen reader that the connection has gone. The strips cannot, since every open screen has one. */
export function OfflineAnnouncer(): null {
  const t = useCommonText();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) AccessibilityInfo.announceForAccessibility(t('offline'));
  }, [isOnline, t]);

  return null;
}
