import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../ui/index.ts';
import { bookLink } from './links.ts';
import { useText } from './text.ts';

export function BookButton(): ReactElement {
  const t = useText();
  const navigation = useNavigation();

  return <Button icon={bookLink.icon} label={t(bookLink.label)} onPress={() => bookLink.open(navigation)} />;
}
