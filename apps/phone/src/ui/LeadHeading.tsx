import type { ReactElement } from 'react';
import { Stack } from './layout.tsx';
import { Text } from './Text.tsx';

interface LeadHeadingProps {
  /** Why this comes first, such as "Up next". */
  label: string;
  title: string;
  subtitle?: string;
}

/** The top of a lead card on Home. */
export function LeadHeading({ label, title, subtitle }: LeadHeadingProps): ReactElement {
  return (
    <Stack gap="none">
      <Text variant="secondary" weight="medium" color="accent">
        {label}
      </Text>
      <Text variant="title" lines={2}>
        {title}
      </Text>
      {subtitle ? (
        <Text color="muted" lines={3}>
          {subtitle}
        </Text>
      ) : null}
    </Stack>
  );
}
