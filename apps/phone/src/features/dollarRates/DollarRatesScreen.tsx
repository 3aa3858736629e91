import { createDepartment, listDepartments } from '@studio/domain/company/endpoints';
import { chooseSalesDepartment, getTodaysRates } from '@studio/domain/dollarRates/endpoints';
import type { ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { useRead, useWrite } from '../../api/queries.ts';
import { Picker } from '../../forms/index.ts';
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

  return (
    <Screen title={t(dollarRatesLink.label)}>
      <TodaysRates />
      <Picker
        label={t('salesDepartment')}
        hint={t('salesHint')}
        endpoint={listDepartments}
        filters={{}}
        emptyHint={t('noDepartments')}
        chosen={sales}
        onPick={({ id }) => choose.mutate({ departmentId: id })}
      />
      <ErrorText error={choose.error} />
      {mayAddDepartments && <LinkMenu links={[departmentsLink]} />}
    </Screen>
  );
}
