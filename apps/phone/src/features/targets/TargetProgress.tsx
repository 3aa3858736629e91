import type { PublisherTarget } from '@studio/domain/targets/endpoints';
import type { ReactElement } from 'react';
import { Badge, Inline, ProgressBar, Stack, Text } from '../../ui/index.ts';
import { useText } from './text.ts';

function Standing({ delivered, target }: PublisherTarget): ReactElement {
  const t = useText();

  if (target === null) return <Badge label={t('notSet')} />;
  if (delivered >= target) return <Badge tone="success" label={t('reached')} />;
  return <Badge tone="accent" label={t('toGo', { left: target - delivered })} />;
}

export function TargetProgress({
  label,
  publisher,
}: {
  label: string;
  publisher: PublisherTarget;
}): ReactElement {
  const t = useText();
  const { delivered, target } = publisher;

  return (
    <Stack gap="xs">
      <Inline spread>
        <Text variant="secondary" color="muted">
          {label}
        </Text>
        <Standing {...publisher} />
      </Inline>
      <Text variant="title">{target === null ? delivered : t('progress', { delivered, target })}</Text>
      {target !== null && <ProgressBar label={t('target')} fraction={delivered / target} />}
    </Stack>
  );
}
