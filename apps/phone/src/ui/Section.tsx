import type { ReactElement, ReactNode } from 'react';
import { Inline, Stack } from './layout.tsx';
import { Text } from './Text.tsx';
import { space } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface SectionProps {
  title: string;
  action?: { label: string; onPress(): void };
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Stack gap="sm">
      <Inline spread>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {action && (
          <Touchable hitSlop={space.lg} onPress={() => action.onPress()}>
            <Text variant="secondary" weight="medium" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Inline>
      {children}
    </Stack>
  );
}
