import { useNavigation } from '@react-navigation/native';
import { requestDesign } from '@studio/domain/designTasks/endpoints';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { Button, Screen } from '../../ui/index.ts';
import { DesignTaskList } from './DesignTaskList.tsx';
import { designTasksLink } from './links.ts';
import { useText } from './text.ts';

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
