import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { OutputOf } from '@studio/domain/api/endpoint';
import type { Named } from '@studio/domain/api/fields';
import { getEmployment, setEmployment } from '@studio/domain/employment/endpoints';
import { listZones } from '@studio/domain/zones/endpoints';
import type { ReactElement } from 'react';
import { useRead } from '../../api/queries.ts';
import { DayField, FormScreen, LoadedForm, PickerField, useWriteForm } from '../../forms/index.ts';
import { useText } from './text.ts';

function EmploymentForm({
  person,
  zone,
  ...dates
}: OutputOf<typeof getEmployment> & { person: Named }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const form = useWriteForm(setEmployment, {
    defaults: { userId: person.id, zoneId: zone?.id ?? null, ...dates },
    onSaved: navigation.goBack,
  });
  const { control } = form;

  return (
    <FormScreen title={person.name} form={form}>
      <PickerField
        control={control}
        name="zoneId"
        label={t('zone')}
        hint={t('zoneHint')}
        endpoint={listZones}
        filters={{}}
        initial={zone}
      />
      <DayField control={control} name="joinedOn" label={t('joinedOn')} />
      <DayField
        control={control}
        name="leftOn"
        optional
        label={t('leftOn')}
        hint={t('leftOnHint')}
        clearLabel={t('isStaying')}
      />
    </FormScreen>
  );
}

export function EmploymentScreen({ route: { params: person } }: StaticScreenProps<Named>): ReactElement {
  return (
    <LoadedForm title={person.name} query={useRead(getEmployment, { userId: person.id })}>
      {(employment) => <EmploymentForm person={person} {...employment} />}
    </LoadedForm>
  );
}
