import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconTile, Row, RowGroup, useCommonText } from '../ui/index.ts';
import type { Link } from './links.ts';

export function LinkMenu({ links }: { links: Link[] }): ReactElement {
  const t = useCommonText();
  const navigation = useNavigation();

  return (
    <RowGroup>
      {links.map(({ label, icon, open }) => (
        <Row
          key={label.en}
          title={t(label)}
          leading={<IconTile icon={icon} size={36} />}
          onPress={() => open(navigation)}
        />
      ))}
    </RowGroup>
  );
}
