import { useNavigation } from '@react-navigation/native';
import { countUnread, type Feed } from '@studio/domain/notifications/endpoints';
import Bell from 'lucide-react-native/icons/bell';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useAccount } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import { IconButton } from '../../ui/index.ts';
import { useText } from './text.ts';

export const FEED_ICONS = { bell: Bell, assistant: Sparkles };

export function FeedButtons(): ReactElement[] {
  const t = useText();
  const navigation = useNavigation();
  const unread = useRead(countUnread, {}).data;
  const feeds: Feed[] = useAccount().role === 'client' ? ['bell'] : ['assistant', 'bell'];

  return feeds.map((feed) => (
    <IconButton
      key={feed}
      icon={FEED_ICONS[feed]}
      label={t(feed)}
      count={unread?.[feed]}
      onPress={() => navigation.navigate('Feed', { feed })}
    />
  ));
}
