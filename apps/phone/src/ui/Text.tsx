import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { useDirection } from '../language/language.ts';
import { fontFamily, typography, useColors, type ColorName } from './theme.ts';

const MAX_TEXT_SCALE = 2;

interface TextProps {
  children: ReactNode;
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fontFamily;
  centered?: boolean;
  /** Cuts the text short with an ellipsis after this many lines. */
  lines?: number;
  selectable?: boolean;
  role?: 'heading' | 'alert';
  /** Limits the system's text size where the room is fixed, as in the floating bar. */
  maxScale?: number;
  /** That of the app's language unless it is given. */
  direction?: 'ltr' | 'rtl';
}

export function Text({
  children,
  variant = 'body',
  color = 'text',
  weight,
  centered,
  lines,
  selectable,
  role,
  maxScale = MAX_TEXT_SCALE,
  direction,
}: TextProps): ReactElement {
  const colors = useColors();
  const appDirection = useDirection();

  return (
    <NativeText
      role={role}
      numberOfLines={lines}
      selectable={selectable}
      maxFontSizeMultiplier={maxScale}
      style={[
        typography[variant],
        { color: colors[color], writingDirection: direction ?? appDirection, flexShrink: 1 },
        weight && { fontFamily: fontFamily[weight] },
        centered && { textAlign: 'center' },
      ]}
    >
      {children}
    </NativeText>
  );
}
