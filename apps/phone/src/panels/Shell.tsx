import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { InboxTab } from '../features/chat/InboxTab.tsx';
import { screenLayout } from '../navigation/screenLayout.tsx';
import { FloatingBarClearance } from '../ui/Page.tsx';
import { FLOATING_BAR_CLEARANCE, FloatingBar } from './FloatingBar.tsx';
import { HomeTab } from './HomeTab.tsx';
import { ProfileTab } from './ProfileTab.tsx';
import { ShellHeader } from './ShellHeader.tsx';
import { TasksTab } from './TasksTab.tsx';

const Tabs = createBottomTabNavigator();

export function Shell(): ReactElement {
  return (
    <FloatingBarClearance value={FLOATING_BAR_CLEARANCE}>
      <ShellHeader />
      <Tabs.Navigator
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false }}
        tabBar={(bar) => <FloatingBar {...bar} />}
      >
        <Tabs.Screen name="home" component={HomeTab} />
        <Tabs.Screen name="tasks" component={TasksTab} />
        <Tabs.Screen name="inbox" component={InboxTab} />
        <Tabs.Screen name="profile" component={ProfileTab} />
      </Tabs.Navigator>
    </FloatingBarClearance>
  );
}
