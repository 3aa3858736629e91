import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '../ui/index.ts';
import { useText } from './text.ts';

export function OpenSettingsButton(): ReactElement {
  const t = useText();

  return <Button look="plain" label={t('openSettings')} onPress={() => void Linking.openSettings()} />;
}
