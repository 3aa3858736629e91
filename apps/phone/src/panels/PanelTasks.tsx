import type { ReactElement, ReactNode } from 'react';
import { LinkChips } from '../navigation/LinkChips.tsx';
import { LinkMenu } from '../navigation/LinkMenu.tsx';
import { Screen, Section } from '../ui/index.ts';
import { usePanelRole } from './panelRole.ts';
import { PANELS } from './panels.ts';
import { useText } from './text.ts';

export function PanelTasks({ title, above }: { title?: string; above?: ReactNode }): ReactElement {
  const t = useText();
  const { tasks } = PANELS[usePanelRole()];

  if ('menu' in tasks) {
    return (
      <Screen title={title}>
        {above}
        {tasks.menu.map((group) => (
          <Section key={group.title.en} title={t(group.title)}>
            <LinkMenu links={group.links} />
          </Section>
        ))}
      </Screen>
    );
  }

  return (
    <Screen holdsList title={title}>
      <tasks.list
        above={
          <>
            {above}
            {tasks.links.length > 0 && <LinkChips links={tasks.links} />}
          </>
        }
      />
    </Screen>
  );
}
