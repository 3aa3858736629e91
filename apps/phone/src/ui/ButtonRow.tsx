import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from './layout.tsx';

/** Buttons that share a line, or take one each when their labels would not fit side by side. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Inline wrap align="flex-start">
      {Children.map(children, (button) => (button ? <View style={styles.place}>{button}</View> : null))}
    </Inline>
  );
}

const styles = StyleSheet.create({ place: { flexGrow: 1, minWidth: '43%', maxWidth: '100%' } });
