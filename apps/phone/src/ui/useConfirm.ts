import type { Question } from '../device/confirm.ts';
import { useDevice } from '../device/device.ts';
import { useCommonText } from './commonText.ts';

/** Asks with the system's own dialog. */
export function useConfirm(): (question: Omit<Question, 'cancelLabel'>) => Promise<boolean> {
  const t = useCommonText();
  const { confirm } = useDevice();

  return (question) => confirm({ ...question, cancelLabel: t('cancel') });
}
