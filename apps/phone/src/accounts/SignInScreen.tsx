import { signIn } from '@studio/domain/auth/endpoints';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { SubmitButton, TextField, useSavingForm } from '../forms/index.ts';
import { LANGUAGE_CHOICES } from '../language/language.ts';
import { Button, Card, Inline, RowGroup, Section, Segmented, Stack, Text } from '../ui/index.ts';
import { AccountRow } from './AccountRow.tsx';
import { useAccounts, useSavedAccounts } from './hooks.ts';
import { OutsidePage } from './OutsidePage.tsx';
import type { SavedAccount } from './savedAccounts.ts';
import { SignOutButton } from './SignOutButton.tsx';
import { StudioMark } from './StudioMark.tsx';
import { useText } from './text.ts';
import { useBackToLeftAccount } from './useBackToLeftAccount.ts';

export function SignInScreen(): ReactElement {
  const t = useText();
  const accounts = useAccounts();
  const saved = useSavedAccounts();
  useBackToLeftAccount();

  const form = useSavingForm({
    schema: signIn.input,
    defaults: { accountType: 'staff', username: '', password: '' },
    save: accounts.signIn,
  });
  const { field: accountType } = useController({ control: form.control, name: 'accountType' });
  const username = useWatch({ control: form.control, name: 'username' });
  const signedOut = saved.accounts.find((account) => account.isSignedOut && account.username === username);

  function open(account: SavedAccount): void {
    if (!account.isSignedOut) return void accounts.switchTo(account.id);

    form.setValue('accountType', account.role === 'client' ? 'client' : 'staff');
    form.setValue('username', account.username);
    form.setFocus('password');
  }

  return (
    <OutsidePage footer={<SubmitButton form={form} submitLabel={t('signIn')} />}>
      <Inline spread>
        <StudioMark />
        {LANGUAGE_CHOICES.filter(({ value }) => value !== saved.language).map(({ value, label }) => (
          <Button key={value} look="plain" label={label} onPress={() => void accounts.setLanguage(value)} />
        ))}
      </Inline>
      <Stack gap="none">
        <Text variant="title" role="heading">
          {t('welcome')}
        </Text>
        <Text color="muted">{t('tagline')}</Text>
      </Stack>

      {saved.accounts.length > 0 && (
        <Section title={t('savedAccounts')}>
          <RowGroup>
            {saved.accounts.map((account) => (
              <AccountRow key={account.id} account={account} onPress={() => open(account)} />
            ))}
          </RowGroup>
        </Section>
      )}

      <Card>
        <Segmented
          value={accountType.value}
          onChange={accountType.onChange}
          choices={[
            { value: 'staff', label: t('staff') },
            { value: 'client', label: t('client') },
          ]}
        />
        <TextField
          control={form.control}
          name="username"
          kind="username"
          label={t('username')}
          onSubmit={() => form.setFocus('password')}
        />
        <TextField
          control={form.control}
          name="password"
          kind="password"
          label={t('password')}
          onSubmit={form.submit}
        />
        {signedOut && <SignOutButton account={signedOut} />}
      </Card>
      <Text variant="secondary" color="muted" centered>
        {t('noAccount')}
      </Text>
    </OutsidePage>
  );
}
