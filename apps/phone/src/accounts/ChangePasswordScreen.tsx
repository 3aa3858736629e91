import { useNavigation } from '@react-navigation/native';
import { choosePassword } from '@studio/domain/auth/endpoints';
import type { ReactElement } from 'react';
import { FormScreen, TextField, useWriteForm } from '../forms/index.ts';
import { useToast } from '../ui/index.ts';
import { useText } from './text.ts';

export function ChangePasswordScreen(): ReactElement {
  const t = useText();
  const toast = useToast();
  const navigation = useNavigation();
  const form = useWriteForm(choosePassword, {
    defaults: { currentPassword: '', newPassword: '' },
    onSaved() {
      toast(t('passwordChanged'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('changePassword')} form={form}>
      <TextField control={form.control} name="currentPassword" kind="password" label={t('currentPassword')} />
      <TextField
        control={form.control}
        name="newPassword"
        kind="newPassword"
        label={t('newPassword')}
        hint={t('newPasswordHint')}
      />
    </FormScreen>
  );
}
