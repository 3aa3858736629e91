import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { countUnreadConversations } from '@studio/domain/chat/endpoints';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRead } from '../api/queries.ts';
import { CountBadge, Icon, radius, space, Text, Touchable, useColors } from '../ui/index.ts';
import { FLOATING_SHADOW } from '../ui/theme.ts';
import { useText } from './text.ts';

const BAR_HEIGHT = 64;
export const FLOATING_BAR_CLEARANCE = BAR_HEIGHT + space.md;

const TABS = [
  { name: 'home', icon: House },
  { name: 'tasks', icon: ListChecks },
  { name: 'inbox', icon: MessageCircle },
  { name: 'profile', icon: UserRound },
] as const;

export function FloatingBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useText();
  const colors = useColors();
  const unreadChats = useRead(countUnreadConversations, {}).data?.count ?? 0;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { bottom: insets.bottom + space.md, backgroundColor: colors.surface, borderColor: colors.hairline },
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const isOpen = state.routes[state.index]?.name === name;
        const color = isOpen ? 'accent' : 'muted';
        const count = name === 'inbox' ? unreadChats : 0;

        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={count > 0 ? `${t(name)}, ${count}` : t(name)}
            aria-selected={isOpen}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isOpen && { backgroundColor: colors.accentTint }]}
          >
            <View>
              <Icon icon={icon} color={color} />
              <View style={styles.count}>
                <CountBadge count={count} />
              </View>
            </View>
            <Text variant="caption" weight="medium" color={color} lines={1} room="tight">
              {t(name)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: FLOATING_SHADOW,
  },
  count: {
    position: 'absolute',
    top: -space.xs,
    start: space.lg,
    width: space.xxl,
    alignItems: 'flex-start',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sheet - space.xs },
});
