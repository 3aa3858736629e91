import type { Named } from '@studio/domain/api/fields';
import {
  checkDepartmentRemoval,
  createDepartment,
  listDepartments,
  removeDepartment,
  renameDepartment,
} from '@studio/domain/company/endpoints';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useList } from '../../api/queries.ts';
import { FormSheet, TextField, useNewId, useWriteForm } from '../../forms/index.ts';
import { Button, EmptyState, QueryList, Row, Screen, WriteButton } from '../../ui/index.ts';
import { useObstacle } from '../trash/useObstacle.ts';
import { departmentsLink } from './links.ts';
import { useText } from './text.ts';

function NewDepartmentSheet({ onClose }: { onClose(): void }): ReactElement {
  const t = useText();
  const form = useWriteForm(createDepartment, { defaults: { id: useNewId(), name: '' }, onSaved: onClose });

  return (
    <FormSheet title={t('newDepartment')} form={form} onClose={onClose}>
      <TextField control={form.control} name="name" label={t('departmentName')} />
    </FormSheet>
  );
}

function RenameSheet({ department, onClose }: { department: Named; onClose(): void }): ReactElement {
  const t = useText();
  const obstacle = useObstacle(checkDepartmentRemoval, department.id);
  const form = useWriteForm(renameDepartment, {
    defaults: { departmentId: department.id, name: department.name },
    onSaved: onClose,
  });

  return (
    <FormSheet title={t('renameDepartment')} form={form} onClose={onClose}>
      <TextField control={form.control} name="name" label={t('departmentName')} />
      <WriteButton
        look="danger"
        endpoint={removeDepartment}
        input={{ departmentId: department.id }}
        label={t('removeDepartment')}
        disabledBecause={obstacle?.message}
        question={{ title: t('removeDepartmentTitle') }}
        onDone={onClose}
      />
    </FormSheet>
  );
}

export function DepartmentsScreen(): ReactElement {
  const t = useText();
  const departments = useList(listDepartments, {});
  const [isAdding, setIsAdding] = useState(false);
  const [renaming, setRenaming] = useState<Named>();

  return (
    <Screen
      holdsList
      title={t(departmentsLink.label)}
      footer={<Button icon={Plus} label={t('newDepartment')} onPress={() => setIsAdding(true)} />}
    >
      <QueryList
        query={departments}
        empty={<EmptyState icon={departmentsLink.icon} hint={t('noDepartmentsHint')} />}
        renderRow={(department) => (
          <Row
            title={department.name}
            subtitle={t('staffCount', { count: department.staffCount })}
            onPress={() => setRenaming(department)}
          />
        )}
      />
      {isAdding && <NewDepartmentSheet onClose={() => setIsAdding(false)} />}
      {renaming && <RenameSheet department={renaming} onClose={() => setRenaming(undefined)} />}
    </Screen>
  );
}
