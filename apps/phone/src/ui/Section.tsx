import type { ReactElement, ReactNode } from 'react';
import { useCommonText } from './commonText.ts';
import { Inline, Stack } from './layout.tsx';
import { Text } from './Text.tsx';
import { space } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface SectionProps {
  title: string;
  /** Puts a link to the rest opposite the title. */
  onSeeAll?(): void;
  /** "See all" unless it is given. */
  seeAllLabel?: string;
  children: ReactNode;
}

export function Section({ title, onSeeAll, seeAllLabel, children }: SectionProps): ReactElement {
  const t = useCommonText();

  return (
    <Stack gap="sm">
      <Inline spread>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {onSeeAll && (
          <Touchable hitSlop={space.lg} onPress={() => onSeeAll()}>
            <Text variant="secondary" weight="medium" color="accent">
              {seeAllLabel ?? t('seeAll')}
            </Text>
          </Touchable>
        )}
      </Inline>
      {children}
    </Stack>
  );
}
