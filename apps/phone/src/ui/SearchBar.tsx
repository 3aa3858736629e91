import Search from 'lucide-react-native/icons/search';
import Cross from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button.tsx';
import { useCommonText } from './commonText.ts';
import { Icon } from './Icon.tsx';
import { Input } from './Input.tsx';
import { radius, space, useColors } from './theme.ts';

const TYPING_PAUSE_MS = 250;
const MAX_SEARCH_LENGTH = 120;

/** Reports the search once the person pauses, so that each letter does not cost a request. */
export function SearchBar({
  placeholder,
  onSearch,
}: {
  placeholder?: string;
  onSearch(search: string | undefined): void;
}): ReactElement {
  const t = useCommonText();
  const colors = useColors();
  const [text, setText] = useState('');
  const report = useEffectEvent(() => onSearch(text.trim() || undefined));

  useEffect(() => {
    const pause = setTimeout(() => report(), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [text]);

  return (
    <View style={[styles.bar, { backgroundColor: colors.fill }]}>
      <Icon icon={Search} color="muted" size={20} />
      <Input
        aria-label={t('search')}
        placeholder={placeholder ?? t('search')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
      />
      {text ? (
        <IconButton icon={Cross} color="muted" label={t('clearSearch')} onPress={() => setText('')} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingStart: space.md, borderRadius: radius.control },
});
