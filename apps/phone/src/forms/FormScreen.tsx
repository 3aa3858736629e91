import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Unreachable } from '../api/http.ts';
import {
  AlertText,
  Button,
  ErrorText,
  Screen,
  Sheet,
  Stack,
  useCommonText,
  useConfirm,
} from '../ui/index.ts';
import type { Submission } from './useWriteForm.ts';

interface SubmitProps {
  form: Submission;
  /** "Save" unless it is given. */
  submitLabel?: string;
  /** What is still missing, such as a signature. A tap then marks the fields in red as usual. */
  notReadyBecause?: string;
}

interface FormProps extends SubmitProps {
  title: string;
  children: ReactNode;
}

function useMayDiscard(): () => Promise<boolean> {
  const t = useCommonText();
  const confirm = useConfirm();

  return () =>
    confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      isDestructive: true,
    });
}

export function SubmitButton({ form, submitLabel, notReadyBecause }: SubmitProps): ReactElement {
  const t = useCommonText();
  const label = form.error instanceof Unreachable ? t('retry') : (submitLabel ?? t('save'));

  return (
    <Stack gap="sm">
      {form.hasFieldErrors ? <AlertText>{t('checkFields')}</AlertText> : <ErrorText error={form.error} />}
      <Button label={label} isBusy={form.isSaving} notReadyBecause={notReadyBecause} onPress={form.submit} />
    </Stack>
  );
}

export function FormScreen({ title, children, form, ...button }: FormProps): ReactElement {
  const navigation = useNavigation();
  const mayDiscard = useMayDiscard();

  usePreventRemove(form.hasUnsavedChanges, async ({ data }) => {
    if (await mayDiscard()) navigation.dispatch(data.action);
  });

  return (
    <Screen title={title} canRefresh={false} footer={<SubmitButton form={form} {...button} />}>
      {children}
    </Screen>
  );
}

interface FormSheetProps extends FormProps {
  onClose(): void;
  /** Shown in the form's place while it is given, because iOS cannot open a sheet as another closes. */
  stepBefore?: ReactNode;
}

/** For a form of a field or two, over the screen that it belongs to. */
export function FormSheet({
  title,
  children,
  form,
  onClose,
  stepBefore,
  ...button
}: FormSheetProps): ReactElement {
  const mayDiscard = useMayDiscard();

  async function close(): Promise<void> {
    if (!form.hasUnsavedChanges || (await mayDiscard())) onClose();
  }

  return (
    <Sheet title={title} onClose={() => void close()}>
      {stepBefore || (
        <>
          {children}
          <SubmitButton form={form} {...button} />
        </>
      )}
    </Sheet>
  );
}
