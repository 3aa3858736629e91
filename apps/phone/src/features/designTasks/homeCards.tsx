import { useNavigation } from '@react-navigation/native';
import { MAX_PAGE_SIZE } from '@studio/domain/api/paging';
import type { DesignTaskSummary } from '@studio/domain/designTasks/designTask';
import { listDesignTasks } from '@studio/domain/designTasks/endpoints';
import { dayPeriod, type Instant } from '@studio/domain/time/calendar';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useToday } from '../../accounts/clock.ts';
import { useAccount } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import { EmptyRow, Section, ShortList } from '../../ui/index.ts';
import { DesignTaskRow } from './DesignTaskRow.tsx';
import { designTasksLink } from './links.ts';
import { useText } from './text.ts';

const ROWS_SHOWN = 5;

interface OpenTasksProps {
  title: string;
  emptyTitle: string;
  isShown(task: DesignTaskSummary): boolean;
}

/** Every section of the designer's Home is cut from the same read. */
function OpenTasks({ title, emptyTitle, isShown }: OpenTasksProps): ReactElement {
  const navigation = useNavigation();
  const query = useRead(listDesignTasks, { view: 'open', limit: MAX_PAGE_SIZE });
  const hasMore = (query.data?.items ?? []).filter(isShown).length > ROWS_SHOWN;
  const seeAll = (): void => designTasksLink.open(navigation);

  return (
    <Section title={title} onSeeAll={hasMore ? seeAll : undefined}>
      <ShortList
        query={query}
        skeletonRows={1}
        pick={(tasks) => tasks.filter(isShown).slice(0, ROWS_SHOWN)}
        renderRow={(task) => <DesignTaskRow task={task} />}
        empty={<EmptyRow title={emptyTitle} icon={CheckCheck} tone="success" />}
      />
    </Section>
  );
}

function useEndOfToday(): Instant {
  return dayPeriod(useToday(), useAccount().timeZone).until;
}

export function DesignsDueToday(): ReactElement {
  const t = useText();
  const endOfToday = useEndOfToday();

  return (
    <OpenTasks
      title={t('dueToday')}
      emptyTitle={t('nothingDue')}
      isShown={({ dueAt }) => dueAt < endOfToday}
    />
  );
}

export function ReturnedDesigns(): ReactElement {
  const t = useText();
  return (
    <OpenTasks
      title={t('returnedWork')}
      emptyTitle={t('nothingReturned')}
      isShown={({ status }) => status === 'returned'}
    />
  );
}

export function DesignsDueLater(): ReactElement {
  const t = useText();
  const endOfToday = useEndOfToday();

  return (
    <OpenTasks
      title={t('dueLater')}
      emptyTitle={t('nothingLater')}
      isShown={({ status, dueAt }) => status === 'todo' && dueAt >= endOfToday}
    />
  );
}
