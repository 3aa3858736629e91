import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text.tsx';

interface AlertTextProps extends Pick<ComponentProps<typeof Text>, 'variant' | 'color' | 'centered'> {
  children: string;
}

/** Says what went wrong, or how something ended. On a phone the role alone does not make a screen reader speak. */
export function AlertText({ children, ...look }: AlertTextProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  return (
    <Text role="alert" variant="secondary" color="danger" {...look}>
      {children}
    </Text>
  );
}
