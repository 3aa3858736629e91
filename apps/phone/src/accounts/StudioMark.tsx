import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../ui/index.ts';

/** The clapperboard of the app's icon. */
export function StudioMark(): ReactElement {
  const { accent, onAccent } = useColors();

  return (
    <Svg width={64} height={64} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={accent} />
      <Path d="M15 29h34v16a4 4 0 0 1-4 4H19a4 4 0 0 1-4-4zM13.6 20.5l33-7 1.4 6.4-33 7z" fill={onAccent} />
      <Path
        d="M28.5 33.5l9.5 5.5-9.5 5.5zM20 18l4-.9 5.5 7.5-4 .9zM32 15.5l4-.9 5.5 7.5-4 .9z"
        fill={accent}
      />
    </Svg>
  );
}
