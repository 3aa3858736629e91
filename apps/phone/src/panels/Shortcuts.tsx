import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Link } from '../navigation/links.ts';
import { IconTile, Inline, space, Text, Touchable } from '../ui/index.ts';
import { useText } from './text.ts';

export function Shortcuts({ links }: { links: Link[] }): ReactElement {
  const t = useText();
  const navigation = useNavigation();

  return (
    <Inline gap="xs" align="flex-start">
      {links.map(({ label, icon, open }) => (
        <Touchable
          key={label.en}
          onPress={() => open(navigation)}
          style={{ flex: 1, alignItems: 'center', gap: space.xs }}
        >
          <IconTile icon={icon} size={52} />
          <Text variant="caption" weight="medium" centered room="tight">
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
}
