import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Link } from '../navigation/links.ts';
import { IconTile, space, Text, Touchable, useIsTextLarge } from '../ui/index.ts';
import { useText } from './text.ts';

export function Shortcuts({ links }: { links: Link[] }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const flexBasis = useIsTextLarge() ? '45%' : '20%';

  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, rowGap: space.lg }}>
      {links.map(({ label, icon, open }) => (
        <Touchable
          key={label.en}
          onPress={() => open(navigation)}
          style={{ flexGrow: 1, flexBasis, alignItems: 'center', gap: space.xs }}
        >
          <IconTile icon={icon} size={52} />
          <Text variant="caption" weight="medium" centered>
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
