import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { createProtocolTask, listProtocolTasks } from '@studio/domain/protocolTasks/endpoints';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { useList } from '../../api/queries.ts';
import { Button, EmptyState, QueryList, Row, Screen, Segmented } from '../../ui/index.ts';
import { openProtocolTask, protocolTasksLink } from './links.ts';
import { TaskProgress } from './TaskProgress.tsx';
import { useText } from './text.ts';

export function ProtocolTasksScreen({ route }: StaticScreenProps<{ mine?: boolean }>): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const mayCreate = useMayCall(createProtocolTask);
  const [done, setDone] = useState(false);

  const choices = [
    { value: false, label: t('open') },
    { value: true, label: t('done') },
  ];

  return (
    <Screen
      holdsList
      title={t(protocolTasksLink.label)}
      footer={
        mayCreate && (
          <Button
            icon={Plus}
            label={t('newTask')}
            onPress={() => navigation.navigate('ProtocolTaskForm', {})}
          />
        )
      }
    >
      <QueryList
        query={useList(listProtocolTasks, { ...route.params, done })}
        header={<Segmented choices={choices} value={done} onChange={setDone} />}
        empty={<EmptyState icon={protocolTasksLink.icon} hint={t('emptyHint')} />}
        renderRow={(task) => (
          <Row title={task.title} onPress={() => openProtocolTask(navigation, task.id)}>
            <TaskProgress task={task} />
          </Row>
        )}
      />
    </Screen>
  );
}
