import {
  addPlatformAccount,
  changePlatformAccount,
  removePlatformAccount,
  type PlatformAccount,
} from '@studio/domain/platformAccounts/endpoints';
import { PLATFORM_NAMES, PLATFORMS } from '@studio/domain/platformAccounts/platforms';
import type { ReactElement } from 'react';
import { useCall } from '../../api/queries.ts';
import { ChoiceField, FormSheet, TextField, useNewId, useSavingForm } from '../../forms/index.ts';
import { Stack, WriteButton } from '../../ui/index.ts';
import { useText } from './text.ts';

function Erasures({ account, onDone }: { account: PlatformAccount; onDone(): void }): ReactElement {
  const t = useText();
  const { id: accountId, platform, handle, hasPassword } = account;

  return (
    <Stack gap="sm">
      {hasPassword && (
        <WriteButton
          look="plain"
          label={t('forget')}
          endpoint={changePlatformAccount}
          input={{ accountId, platform, handle, password: null }}
          question={{ title: t('forgetQuestion') }}
          onDone={onDone}
        />
      )}
      <WriteButton
        look="danger"
        label={t('remove')}
        endpoint={removePlatformAccount}
        input={{ accountId }}
        question={{ title: t('removeQuestion') }}
        onDone={onDone}
      />
    </Stack>
  );
}

interface PlatformAccountSheetProps {
  clientId: string;
  /** The account to edit. Without it, one is added. */
  account?: PlatformAccount;
  onClose(): void;
}

export function PlatformAccountSheet({
  clientId,
  account,
  onClose,
}: PlatformAccountSheetProps): ReactElement {
  const t = useText();
  const add = useCall(addPlatformAccount);
  const change = useCall(changePlatformAccount);
  const blank: PlatformAccount = { id: useNewId(), platform: 'instagram', handle: '', hasPassword: false };
  const { id, platform, handle, hasPassword } = account ?? blank;

  const form = useSavingForm({
    schema: addPlatformAccount.input,
    defaults: { id, clientId, platform, handle, password: null },
    save: (values): Promise<unknown> =>
      account ? change({ ...values, accountId: id, password: values.password ?? undefined }) : add(values),
    onSaved: onClose,
  });
  const { control } = form;

  return (
    <FormSheet title={t(account ? 'edit' : 'add')} form={form} onClose={onClose}>
      <ChoiceField
        control={control}
        name="platform"
        label={t('platform')}
        choices={PLATFORMS.map((value) => ({ value, label: t(PLATFORM_NAMES[value]) }))}
      />
      <TextField control={control} name="handle" kind="verbatim" label={t('handle')} />
      <TextField
        control={control}
        name="password"
        kind="password"
        optional
        nullable
        label={t('password')}
        hint={t(hasPassword ? 'keepHint' : 'whoSees')}
      />
      {account && <Erasures account={account} onDone={onClose} />}
    </FormSheet>
  );
}
