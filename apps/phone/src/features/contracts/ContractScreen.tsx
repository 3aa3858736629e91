import type { StaticScreenProps } from '@react-navigation/native';
import type { Contract, ContractSummary } from '@studio/domain/contracts/contract';
import { getContract, voidContract } from '@studio/domain/contracts/endpoints';
import { contractPaper } from '@studio/domain/papers/contractPaper';
import { getSubscription } from '@studio/domain/subscribers/endpoints';
import type { ReactElement } from 'react';
import { useMayCall } from '../../accounts/hooks.ts';
import { useRead } from '../../api/queries.ts';
import { ChoiceField, FormSheet, TextField, useWriteForm } from '../../forms/index.ts';
import { useStack } from '../../navigation/useStack.ts';
import { Button, SheetButton } from '../../ui/index.ts';
import { PaperScreen } from '../papers/PaperScreen.tsx';
import { useText } from './text.ts';

interface VoidSheetProps {
  contract: Contract;
  /** The client's other standing contracts. */
  others: ContractSummary[];
  onClose(): void;
}

function VoidSheet({
  contract: { id: contractId, holdsMoney },
  others,
  onClose,
}: VoidSheetProps): ReactElement {
  const t = useText();
  const form = useWriteForm(voidContract, {
    defaults: { contractId, reason: '', replacementId: holdsMoney ? others.at(-1)?.id : null },
    onSaved: onClose,
  });

  const replacements = others.map(({ id, number }) => ({ value: id, label: number }));

  return (
    <FormSheet title={t('voidContract')} form={form} submitLabel={t('voidContract')} onClose={onClose}>
      <TextField
        control={form.control}
        name="reason"
        kind="paragraph"
        label={t('voidReason')}
        hint={t('voidHint')}
      />
      {others.length > 0 && (
        <ChoiceField
          control={form.control}
          name="replacementId"
          label={t('moveTo')}
          choices={holdsMoney ? replacements : [...replacements, { value: null, label: t('noContract') }]}
        />
      )}
    </FormSheet>
  );
}

function VoidButton({ contract }: { contract: Contract }): ReactElement | null {
  const t = useText();
  const contracts = useRead(getSubscription, { clientId: contract.clientId }).data?.contracts;
  if (!contracts) return null;

  const others = contracts.filter(({ id, voidedAt }) => id !== contract.id && !voidedAt);
  return (
    <SheetButton
      look="danger"
      label={t('voidContract')}
      disabledBecause={contract.holdsMoney && others.length === 0 ? t('needsReplacement') : undefined}
      renderSheet={(close) => <VoidSheet contract={contract} others={others} onClose={close} />}
    />
  );
}

function Corrections({ contract }: { contract: Contract }): ReactElement | null {
  const t = useText();
  const stack = useStack();
  const mayVoid = useMayCall(voidContract);
  const { replacementId, voidedAt } = contract;

  if (replacementId)
    return (
      <Button
        look="secondary"
        label={t('openReplacement')}
        onPress={() => stack.replace('Contract', { contractId: replacementId })}
      />
    );
  if (voidedAt || !mayVoid) return null;

  return (
    <>
      <Button
        look="secondary"
        label={t('replace')}
        onPress={() => stack.replace('ContractForm', { mistaken: contract })}
      />
      <VoidButton contract={contract} />
    </>
  );
}

export function ContractScreen({ route }: StaticScreenProps<{ contractId: string }>): ReactElement {
  const t = useText();

  return (
    <PaperScreen
      title={t('signedContract')}
      query={useRead(getContract, route.params)}
      toPaper={contractPaper}
    >
      {(contract) => <Corrections contract={contract} />}
    </PaperScreen>
  );
}
