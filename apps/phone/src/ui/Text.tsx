import { NO_BREAK_SPACE } from '@studio/domain/money/money';
import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { useDirection } from '../language/language.ts';
import { fontFamily, maxTextScale, typography, useColors, type ColorName } from './theme.ts';

const MAX_SCALE_IN = { tight: 1.25, fixed: 1 };
const HEADLINES = ['figure', 'title', 'heading'];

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
  /** Limits the system's text size where the layout cannot grow with it, as in the floating bar. */
  room?: keyof typeof MAX_SCALE_IN;
  /** That of the app's language unless it is given. */
  direction?: 'ltr' | 'rtl';
}

/** In a headline, an amount can be wider than the line. It should then break before its currency, not inside it. */
function breakable(headline: ReactNode): ReactNode {
  return typeof headline === 'string' ? headline.replaceAll(NO_BREAK_SPACE, ' ') : headline;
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
  room,
  direction,
}: TextProps): ReactElement {
  const colors = useColors();
  const appDirection = useDirection();

  return (
    <NativeText
      role={role}
      numberOfLines={lines}
      selectable={selectable}
      maxFontSizeMultiplier={room ? MAX_SCALE_IN[room] : maxTextScale[variant]}
      style={[
        typography[variant],
        { color: colors[color], writingDirection: direction ?? appDirection, flexShrink: 1 },
        weight && { fontFamily: fontFamily[weight] },
        centered && { textAlign: 'center' },
      ]}
    >
      {HEADLINES.includes(variant) ? breakable(children) : children}
    </NativeText>
  );
}
