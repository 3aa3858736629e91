import type { ContractSummary } from '@studio/domain/contracts/contract';
import type { ReactElement } from 'react';
import { Fact, ProgressBar, Stack } from '../../ui/index.ts';
import { useText } from './text.ts';

export function PostsProgress({
  contract: { postsDone, postsRequired },
}: {
  contract: ContractSummary;
}): ReactElement {
  const t = useText();

  return (
    <Stack gap="xs">
      <Fact label={t('posts')} value={t('postsDone', { done: postsDone, required: postsRequired })} />
      <ProgressBar label={t('posts')} fraction={postsDone / postsRequired} />
    </Stack>
  );
}
