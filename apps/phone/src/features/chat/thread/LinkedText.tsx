import { tokenize } from 'linkifyjs';
import type { ReactElement } from 'react';
import { Linking, Text as NativeText } from 'react-native';
import { directionOf } from '../../../language/directionOf.ts';
import { Text, useColors, useCommonText, useToast } from '../../../ui/index.ts';

const WEB_OR_MAIL = /^(https?|mailto):/i;

export function LinkedText({ text }: { text: string }): ReactElement {
  const t = useCommonText();
  const toast = useToast();
  const colors = useColors();

  const parts = tokenize(text).map((token, index) => {
    const address = token.toHref('https');
    if (!token.isLink || !WEB_OR_MAIL.test(address)) return token.toString();

    return (
      <NativeText
        key={index}
        role="link"
        onPress={() => void Linking.openURL(address).catch(() => toast(t('unexpected')))}
        style={{ color: colors.accent, textDecorationLine: 'underline' }}
      >
        {token.toString()}
      </NativeText>
    );
  });

  return <Text direction={directionOf(text)}>{parts}</Text>;
}
