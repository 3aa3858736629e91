import { useNavigation } from '@react-navigation/native';
import { designView, type DesignView } from '@studio/domain/designTasks/designTask';
import { listDesignTasks, requestDesign } from '@studio/domain/designTasks/endpoints';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { useList } from '../../api/queries.ts';
import { Button, EmptyState, FilterChips, QueryList, Screen } from '../../ui/index.ts';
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

export function DesignTasksScreen(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const mayRequest = useMayCall(requestDesign);

  return (
    <Screen
      holdsList
      title={t(designTasksLink.label)}
      footer={
        mayRequest && (
          <Button
            icon={Plus}
            label={t('request')}
            onPress={() => navigation.navigate('DesignTaskForm', {})}
          />
        )
      }
    >
      <DesignTaskList />
    </Screen>
  );
}
