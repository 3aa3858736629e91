import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Chip, ChipStrip, useCommonText } from '../ui/index.ts';
import type { Link } from './links.ts';

export function LinkChips({ links }: { links: Link[] }): ReactElement {
  const t = useCommonText();
  const navigation = useNavigation();

  return (
    <ChipStrip>
      {links.map(({ label, icon, open }) => (
        <Chip key={label.en} label={t(label)} icon={icon} onPress={() => open(navigation)} />
      ))}
    </ChipStrip>
  );
}
