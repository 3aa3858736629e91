import { createContext, use } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

const light = {
  canvas: '#F5F6F8',
  surface: '#FFFFFF',
  fill: '#ECEEF2',
  hairline: '#E1E4EA',
  outline: '#7F8798',
  text: '#14171F',
  muted: '#596173',
  accent: '#4A46D6',
  accentTint: '#ECEBFD',
  onAccent: '#FFFFFF',
  success: '#13703F',
  successTint: '#E2F5EA',
  warning: '#8A5200',
  warningTint: '#FDF0D7',
  danger: '#BE2633',
  dangerTint: '#FDE9EA',
  scrim: '#0C0E1399',
};

export type ColorName = keyof typeof light;
type Colors = Record<ColorName, string>;

const dark: Colors = {
  canvas: '#0C0E13',
  surface: '#161921',
  fill: '#222632',
  hairline: '#2A2F3C',
  outline: '#6F788B',
  text: '#F1F3F7',
  muted: '#A0A8B8',
  accent: '#9C9AFF',
  accentTint: '#25244D',
  onAccent: '#0C0E13',
  success: '#5BD394',
  successTint: '#12301F',
  warning: '#F2B654',
  warningTint: '#36280E',
  danger: '#FF8A92',
  dangerTint: '#3D171B',
  scrim: '#000000B3',
};

export type Tone = 'muted' | 'accent' | 'success' | 'warning' | 'danger';

/** The background on which each tone's own colour is readable. */
export const TINTS: Record<Tone, ColorName> = {
  muted: 'fill',
  accent: 'accentTint',
  success: 'successTint',
  warning: 'warningTint',
  danger: 'dangerTint',
};

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Space = keyof typeof space;

export const radius = { thumbnail: 8, control: 12, card: 16, sheet: 24, round: 999 };

export const TOUCH_TARGET = 48;
export const FLOATING_SHADOW = '0 6px 24px rgba(12, 14, 19, 0.14)';

export const fontFamily = { regular: 'PlexRegular', medium: 'PlexMedium', semibold: 'PlexSemiBold' };

export const typography = {
  figure: { fontSize: 32, lineHeight: 48, fontFamily: fontFamily.semibold },
  title: { fontSize: 24, lineHeight: 36, fontFamily: fontFamily.semibold },
  heading: { fontSize: 18, lineHeight: 28, fontFamily: fontFamily.semibold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fontFamily.regular },
  secondary: { fontSize: 14, lineHeight: 22, fontFamily: fontFamily.regular },
  caption: { fontSize: 12, lineHeight: 18, fontFamily: fontFamily.regular },
};

/** How far each follows the system's text size. What is large already grows less, as the system's own does. */
export const maxTextScale = { figure: 1.2, title: 1.5, heading: 1.8, body: 2, secondary: 2, caption: 2 };

const LARGE_TEXT_SCALE = 1.3;

export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
}

type Scheme = 'light' | 'dark';

/** For the few places that ignore the system's setting: the player is dark, and paper is light. */
export const FixedScheme = createContext<Scheme | undefined>(undefined);

export function useScheme(): Scheme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return use(FixedScheme) ?? system;
}

export function useColors(): Colors {
  return useScheme() === 'dark' ? dark : light;
}
