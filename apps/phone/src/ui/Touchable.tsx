import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that dims while it is pressed. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactElement {
  return <Pressable role={role} style={({ pressed }) => [style, pressed && { opacity: 0.6 }]} {...props} />;
}
