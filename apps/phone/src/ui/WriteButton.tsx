import type { Endpoint, OutputOf, RequestOf } from '@studio/domain/api/endpoint';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useCall } from '../api/queries.ts';
import { Button, type ButtonProps } from './Button.tsx';
import { feelSuccess } from './haptics.ts';
import { Stack } from './layout.tsx';
import { ErrorText } from './states.tsx';
import { useConfirm } from './useConfirm.ts';

interface WriteButtonProps<Declared extends Endpoint> extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  endpoint: Declared;
  input: RequestOf<Declared>;
  /** Asked first, for a step that cannot be taken back. */
  question?: { title: string; message?: string };
  onDone?(output: OutputOf<Declared>): void;
}

/** A write that needs no form: it shows its progress, and its error under it. */
export function WriteButton<Declared extends Endpoint>({
  endpoint,
  input,
  question,
  onDone,
  ...button
}: WriteButtonProps<Declared>): ReactElement {
  const confirm = useConfirm();
  const call = useCall(endpoint);
  const write = useMutation({
    mutationFn: call,
    onSuccess(output) {
      feelSuccess();
      onDone?.(output);
    },
  });

  async function press(): Promise<void> {
    const isWanted =
      !question ||
      (await confirm({ ...question, confirmLabel: button.label, isDestructive: button.look === 'danger' }));
    if (isWanted) write.mutate(input);
  }

  return (
    <Stack gap="xs">
      <Button {...button} isBusy={write.isPending} onPress={() => void press()} />
      <ErrorText error={write.error} />
    </Stack>
  );
}
