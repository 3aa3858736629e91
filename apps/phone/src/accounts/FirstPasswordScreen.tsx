import { choosePassword } from '@studio/domain/auth/endpoints';
import type { ReactElement } from 'react';
import { SubmitButton, TextField, useWriteForm } from '../forms/index.ts';
import { Card, Stack, Text } from '../ui/index.ts';
import { useAccount } from './hooks.ts';
import { OutsidePage } from './OutsidePage.tsx';
import { SignOutButton } from './SignOutButton.tsx';
import { StudioMark } from './StudioMark.tsx';
import { useText } from './text.ts';

/** Saving refreshes the profile, and the app opens once that no longer asks for a password. */
export function FirstPasswordScreen(): ReactElement {
  const t = useText();
  const account = useAccount();
  const form = useWriteForm(choosePassword, { defaults: { newPassword: '' } });

  return (
    <OutsidePage footer={<SubmitButton form={form} />}>
      <StudioMark />
      <Stack gap="none">
        <Text variant="title" role="heading">
          {t('choosePassword')}
        </Text>
        <Text color="muted">{t('choosePasswordWhy', { name: account.name })}</Text>
      </Stack>
      <Card>
        <TextField
          control={form.control}
          name="newPassword"
          kind="newPassword"
          label={t('newPassword')}
          hint={t('newPasswordHint')}
          onSubmit={form.submit}
        />
      </Card>
      <SignOutButton account={account} />
    </OutsidePage>
  );
}
