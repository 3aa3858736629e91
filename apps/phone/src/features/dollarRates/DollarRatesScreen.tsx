import { createDepartment, listDepartments } from '@studio/domain/company/endpoints';
import { chooseSalesDepartment, getTodaysRates } from '@studio/domain/dollarRates/endpoints';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { useRead, useWrite } from '../../api/queries.ts';
import { PickedField } from '../../forms/Field.tsx';
import { PickerSheet } from '../../forms/PickerField.tsx';
import { LinkMenu } from '../../navigation/LinkMenu.tsx';
import { ErrorText, Screen } from '../../ui/index.ts';
import { departmentsLink } from '../company/links.ts';
import { dollarRatesLink } from './links.ts';
import { useText } from './text.ts';
import { TodaysRates } from './TodaysRates.tsx';

export function DollarRatesScreen(): ReactElement {
  const t = useText();
  const mayAddDepartments = useMayCall(createDepartment);
  const choose = useWrite(chooseSalesDepartment);
  const sales = useRead(getTodaysRates, {}).data?.find((department) => department.isSales);
  const [isPicking, setIsPicking] = useState(false);

  function pick({ id }: { id: string }): void {
    setIsPicking(false);
    choose.mutate({ departmentId: id });
  }

  return (
    <Screen title={t(dollarRatesLink.label)}>
      <TodaysRates />
      <PickedField
        label={t('salesDepartment')}
        hint={t('salesHint')}
        icon={ChevronDown}
        shown={sales?.name}
        onPress={() => setIsPicking(true)}
      />
      <ErrorText error={choose.error} />
      {mayAddDepartments && <LinkMenu links={[departmentsLink]} />}
      {isPicking && (
        <PickerSheet
          title={t('salesDepartment')}
          endpoint={listDepartments}
          filters={{}}
          emptyHint={t('noDepartments')}
          chosenId={sales?.id}
          onPick={pick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
