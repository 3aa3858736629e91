import type { StaticScreenProps } from '@react-navigation/native';
import type { Named } from '@studio/domain/api/fields';
import { PURPOSE_NAMES, PURPOSES } from '@studio/domain/contracts/pricing';
import { isSigned } from '@studio/domain/contracts/signature';
import {
  issueReceipt,
  listReplaceableReceipts,
  METHOD_NAMES,
  METHODS,
} from '@studio/domain/receipts/endpoints';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useRead } from '../../api/queries.ts';
import { ChoiceField, FormScreen, PickerField, useNewId, useWriteForm } from '../../forms/index.ts';
import { useStack } from '../../navigation/useStack.ts';
import { ClientField } from '../clients/ClientField.tsx';
import { LetterheadWarning } from '../papers/LetterheadWarning.tsx';
import { SignatureField } from '../papers/SignatureField.tsx';
import { AmountFields } from './AmountFields.tsx';
import { newReceiptLink } from './links.ts';
import { useText } from './text.ts';

function missingSignatures(
  client: string,
  issuer: string,
): 'needsBoth' | 'needsClient' | 'needsIssuer' | undefined {
  if (isSigned(client)) return isSigned(issuer) ? undefined : 'needsIssuer';
  return isSigned(issuer) ? 'needsClient' : 'needsBoth';
}

export function ReceiptFormScreen({ route }: StaticScreenProps<{ client?: Named }>): ReactElement {
  const t = useText();
  const stack = useStack();
  const { client } = route.params;
  const hasReplaceable = Boolean(useRead(listReplaceableReceipts, { limit: 1 }).data?.items.length);

  const form = useWriteForm(issueReceipt, {
    defaults: {
      id: useNewId(),
      clientId: client?.id,
      purpose: 'remaining',
      method: 'cash',
      clientSignature: '',
      issuerSignature: '',
    },
    onSaved: ({ id }) => stack.replace('Receipt', { receiptId: id }),
  });
  const { control } = form;
  const [clientSignature, issuerSignature] = useWatch({
    control,
    name: ['clientSignature', 'issuerSignature'],
  });
  const missing = missingSignatures(clientSignature, issuerSignature);

  return (
    <FormScreen
      title={t(newReceiptLink.label)}
      form={form}
      submitLabel={t('issue')}
      notReadyBecause={missing && t(missing)}
    >
      <LetterheadWarning />
      <ClientField control={control} name="clientId" initial={client} />
      <ChoiceField
        control={control}
        name="purpose"
        label={t('purpose')}
        choices={PURPOSES.map((value) => ({ value, label: t(PURPOSE_NAMES[value]) }))}
      />
      <AmountFields form={form} />
      <ChoiceField
        control={control}
        name="method"
        label={t('method')}
        choices={METHODS.map((value) => ({ value, label: t(METHOD_NAMES[value]) }))}
      />
      {hasReplaceable && (
        <PickerField
          control={control}
          name="replacesId"
          optional
          label={t('replaces')}
          hint={t('replacesHint')}
          endpoint={listReplaceableReceipts}
          filters={{}}
        />
      )}
      <SignatureField control={control} name="clientSignature" label={t('clientSignature')} />
      <SignatureField control={control} name="issuerSignature" label={t('issuerSignature')} />
    </FormScreen>
  );
}
