import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useDirection } from '../language/language.ts';
import { fontFamily, maxTextScale, radius, space, TOUCH_TARGET, typography, useColors } from './theme.ts';

/** Bare text entry in the app's type and colours. What holds it draws the box. */
export function Input({ style, ...props }: ComponentProps<typeof TextInput>): ReactElement {
  const colors = useColors();
  // Unlike text, an input takes "left" and "right" literally in a right-to-left layout.
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';

  return (
    <TextInput
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={maxTextScale.body}
      cursorColor={colors.accent}
      style={[styles.input, { color: colors.text, textAlign }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: space.md,
    borderRadius: radius.control,
    fontFamily: fontFamily.regular,
    fontSize: typography.body.fontSize,
  },
});
