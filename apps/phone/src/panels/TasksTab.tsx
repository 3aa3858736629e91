import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount } from '../accounts/hooks.ts';
import { MyProtocolTasks } from '../features/protocolTasks/MyProtocolTasks.tsx';
import { LinkChips, LinkMenu } from '../navigation/LinkMenu.tsx';
import { Screen, Section, space } from '../ui/index.ts';
import { PANELS } from './panels.ts';
import { useText } from './text.ts';

export function TasksTab(): ReactElement {
  const t = useText();
  const { tasks } = PANELS[useAccount().role];

  if ('menu' in tasks) {
    return (
      <Screen>
        <MyProtocolTasks />
        {tasks.menu.map(({ title, links }) => (
          <Section key={title.en} title={t(title)}>
            <LinkMenu links={links} />
          </Section>
        ))}
      </Screen>
    );
  }

  return (
    <Screen holdsList>
      <View style={{ paddingHorizontal: space.lg }}>
        <MyProtocolTasks />
      </View>
      {tasks.links.length > 0 && (
        <View style={{ paddingHorizontal: space.lg, paddingVertical: space.xs }}>
          <LinkChips links={tasks.links} />
        </View>
      )}
      <tasks.list />
    </Screen>
  );
}
