import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text.tsx';

/** Says what went wrong. On a phone the role alone does not make a screen reader speak. */
export function AlertText({ children }: { children: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  return (
    <Text role="alert" variant="secondary" color="danger">
      {children}
    </Text>
  );
}
