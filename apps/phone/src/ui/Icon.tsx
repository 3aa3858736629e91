import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDirection } from '../language/language.ts';
import { radius, TINTS, useColors, type ColorName, type Tone } from './theme.ts';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  /** For an arrow, which points the other way in Arabic. */
  directional?: boolean;
}

export function Icon({ icon: Drawing, color = 'text', size = 22, directional }: IconProps): ReactElement {
  const colors = useColors();
  const isMirrored = useDirection() === 'rtl' && directional;

  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <Drawing color={colors[color]} size={size} strokeWidth={1.9} />
    </View>
  );
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 40,
}: {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const backgroundColor = useColors()[TINTS[tone]];

  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.control,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}
