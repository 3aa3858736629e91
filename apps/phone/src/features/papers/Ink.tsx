import { SIGNATURE_BOX } from '@studio/domain/contracts/signature';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useColors } from '../../ui/index.ts';

const { width, height } = SIGNATURE_BOX;

/** A signature, as wide as its parent. */
export function Ink({ path }: { path: string }): ReactElement {
  const colors = useColors();

  return (
    <View style={{ aspectRatio: width / height, pointerEvents: 'none' }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path
          d={path}
          fill="none"
          stroke={colors.text}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
