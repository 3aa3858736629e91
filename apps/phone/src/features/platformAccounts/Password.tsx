import { leftToRight } from '@studio/domain/language/language';
import { takePlatformPassword } from '@studio/domain/platformAccounts/endpoints';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useApi } from '../../api/api.ts';
import { Button, ButtonRow, ErrorText, Stack, Text, useCommonText, useToast } from '../../ui/index.ts';
import { useText } from './text.ts';

const REVEALED_FOR_MS = 30_000;
const MASK = '••••••••••';

/** The password lives only in this component's state, and only while it shows. */
export function Password({ accountId }: { accountId: string }): ReactElement {
  const t = useText();
  const common = useCommonText();
  const toast = useToast();
  const api = useApi();
  const [revealed, setRevealed] = useState<string>();

  // A copy asks the server even when the password is showing, since that is what logs it.
  const take = useMutation({
    async mutationFn(use: 'reveal' | 'copy') {
      const { password } = await api.call(takePlatformPassword, { accountId, use });

      if (use === 'copy') {
        await setStringAsync(password);
        toast(common('copied'));
      } else if (AppState.currentState !== 'background') {
        setRevealed(password);
      }
    },
  });
  const busyWith = take.isPending ? take.variables : undefined;

  useEffect(() => {
    if (revealed === undefined) return undefined;

    const hide = (): void => setRevealed(undefined);
    const timer = setTimeout(hide, REVEALED_FOR_MS);
    const leaving = AppState.addEventListener('change', hide);
    return () => {
      clearTimeout(timer);
      leaving.remove();
    };
  }, [revealed]);

  return (
    <>
      <Stack gap="none" align="center">
        <Text variant="heading" color={revealed ? 'text' : 'muted'} centered>
          {revealed ? leftToRight(revealed) : MASK}
        </Text>
        {revealed ? (
          <Text variant="caption" color="muted">
            {t('hidesSoon')}
          </Text>
        ) : null}
      </Stack>
      <ButtonRow>
        <Button
          look="secondary"
          icon={revealed ? EyeOff : Eye}
          label={t(revealed ? 'hide' : 'reveal')}
          isBusy={busyWith === 'reveal'}
          onPress={() => (revealed ? setRevealed(undefined) : take.mutate('reveal'))}
        />
        <Button
          look="secondary"
          icon={Copy}
          label={t('copy')}
          isBusy={busyWith === 'copy'}
          onPress={() => take.mutate('copy')}
        />
      </ButtonRow>
      <ErrorText error={take.error} />
    </>
  );
}
