import { ReceiptFormScreen } from './ReceiptFormScreen.tsx';
import { ReceiptScreen } from './ReceiptScreen.tsx';
import { ReceiptsScreen } from './ReceiptsScreen.tsx';

export const receiptScreens = {
  Receipts: ReceiptsScreen,
  Receipt: ReceiptScreen,
  ReceiptForm: ReceiptFormScreen,
};
