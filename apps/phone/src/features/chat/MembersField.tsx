import type { Named } from '@studio/domain/api/fields';
import { listStaff } from '@studio/domain/people/endpoints';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Cross from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useAccount } from '../../accounts/hooks.ts';
import { Field, type FieldProps } from '../../forms/Field.tsx';
import { PickerSheet } from '../../forms/index.ts';
import { Avatar, IconButton, Row, RowGroup, SheetButton, Stack } from '../../ui/index.ts';
import { useText } from './text.ts';

/** Its value is the ids of the members other than the person who is filling it in. */
export function MembersField<Values extends FieldValues>({
  control,
  name,
  label,
  initial,
}: FieldProps<Values> & { initial: Named[] }): ReactElement {
  const t = useText();
  const me = useAccount();
  const { field, fieldState } = useController({ control, name });
  const [others, setOthers] = useState(initial);

  function change(members: Named[]): void {
    setOthers(members);
    field.onChange(members.map((member) => member.id));
  }

  function add(person: Named): void {
    if (![me, ...others].some((member) => member.id === person.id)) change([...others, person]);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <Stack gap="sm">
        <RowGroup>
          <Row title={me.name} leading={<Avatar name={me.name} />} />
          {others.map((member) => (
            <Row
              key={member.id}
              title={member.name}
              leading={<Avatar name={member.name} />}
              trailing={
                <IconButton
                  icon={Cross}
                  color="muted"
                  label={t('removeMember', { name: member.name })}
                  onPress={() => change(others.filter((other) => other !== member))}
                />
              }
            />
          ))}
        </RowGroup>
        <SheetButton
          look="secondary"
          icon={UserPlus}
          label={t('addMember')}
          renderSheet={(close) => (
            <PickerSheet
              title={t('addMember')}
              endpoint={listStaff}
              filters={{}}
              onClose={close}
              onPick={add}
            />
          )}
        />
      </Stack>
    </Field>
  );
}
