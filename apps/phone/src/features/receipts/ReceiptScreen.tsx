import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { receiptPaper } from '@studio/domain/papers/receiptPaper';
import { getReceipt, trashReceipt } from '@studio/domain/receipts/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import { PaperScreen } from '../papers/PaperScreen.tsx';
import { TrashButton } from '../trash/TrashButton.tsx';
import { useText } from './text.ts';

export function ReceiptScreen({ route }: StaticScreenProps<{ receiptId: string }>): ReactElement {
  const t = useText();
  const navigation = useNavigation();

  return (
    <PaperScreen title={t('receipt')} query={useRead(getReceipt, route.params)} toPaper={receiptPaper}>
      {({ id }) => (
        <TrashButton
          endpoint={trashReceipt}
          id={id}
          label={t('delete')}
          consequence={t('deleteConsequence')}
          onTrashed={navigation.goBack}
        />
      )}
    </PaperScreen>
  );
}
