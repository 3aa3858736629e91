import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useCommonText } from '../ui/commonText.ts';
import { Button, EmptyState } from '../ui/index.ts';
import { OutsidePage } from './OutsidePage.tsx';
import { useText } from './text.ts';

export function UnreadableAccountsScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const t = useText();
  const common = useCommonText();

  return (
    <OutsidePage footer={<Button label={common('retry')} onPress={onRetry} />}>
      <EmptyState icon={CircleAlert} title={t('accountsUnreadable')} hint={t('accountsUnreadableHint')} />
    </OutsidePage>
  );
}
