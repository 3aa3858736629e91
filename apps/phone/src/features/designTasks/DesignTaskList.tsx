import { designView, type DesignView } from '@studio/domain/designTasks/designTask';
import { listDesignTasks } from '@studio/domain/designTasks/endpoints';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useList } from '../../api/queries.ts';
import { EmptyState, FilterChips, QueryList } from '../../ui/index.ts';
import { DesignTaskRow } from './DesignTaskRow.tsx';
import { designTasksLink } from './links.ts';
import { useText } from './text.ts';

export function DesignTaskList({ above }: { above?: ReactNode }): ReactElement {
  const t = useText();
  const [view, setView] = useState<DesignView>('open');

  return (
    <QueryList
      query={useList(listDesignTasks, { view })}
      header={
        <>
          {above}
          <FilterChips choices={designView.options} labelOf={t} value={view} onChange={setView} />
        </>
      }
      empty={<EmptyState icon={designTasksLink.icon} hint={t('emptyHint')} />}
      renderRow={(task) => <DesignTaskRow task={task} />}
    />
  );
}
