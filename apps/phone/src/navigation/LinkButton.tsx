import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, useCommonText } from '../ui/index.ts';
import type { Link } from './links.ts';

export function LinkButton({ link: { label, icon, open } }: { link: Link }): ReactElement {
  const t = useCommonText();
  const navigation = useNavigation();

  return <Button icon={icon} label={t(label)} onPress={() => open(navigation)} />;
}
