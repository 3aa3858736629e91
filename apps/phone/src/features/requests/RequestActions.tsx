import type { OutputOf } from '@studio/domain/api/endpoint';
import {
  cancelRequest,
  decideRequest,
  payOutAdvance,
  reopenRequest,
  type getRequest,
} from '@studio/domain/requests/endpoints';
import { GRANTED } from '@studio/domain/requests/request';
import type { ReactElement } from 'react';
import { FormSheet, TextField, useWriteForm } from '../../forms/index.ts';
import { SheetButton, Stack, WriteButton } from '../../ui/index.ts';
import { useMayActOn } from '../employment/useMayActOn.ts';
import { useText } from './text.ts';

interface SheetProps {
  requestId: string;
  onClose(): void;
}

function RejectSheet({ requestId, onClose }: SheetProps): ReactElement {
  const t = useText();
  const form = useWriteForm(decideRequest, {
    defaults: { requestId, verdict: 'rejected', note: '' },
    onSaved: onClose,
  });

  return (
    <FormSheet title={t('reject')} form={form} submitLabel={t('reject')} onClose={onClose}>
      <TextField control={form.control} name="note" kind="paragraph" optional label={t('reason')} />
    </FormSheet>
  );
}

function CancelSheet({ requestId, onClose }: SheetProps): ReactElement {
  const t = useText();
  const form = useWriteForm(cancelRequest, { defaults: { requestId, reason: '' }, onSaved: onClose });

  return (
    <FormSheet title={t('cancel')} form={form} submitLabel={t('cancel')} onClose={onClose}>
      <TextField control={form.control} name="reason" kind="paragraph" label={t('reason')} />
    </FormSheet>
  );
}

export function RequestActions({ request }: { request: OutputOf<typeof getRequest> }): ReactElement {
  const t = useText();
  const { id: requestId, person, kind, verdict, paidOutOn, mayCancel, hasLeft } = request;
  const mayDecide = useMayActOn(person.id, decideRequest) && verdict === 'referred';
  const mayReopen = useMayActOn(person.id, reopenRequest) && verdict === 'rejected';
  const mayPayOut =
    useMayActOn(person.id, payOutAdvance) && kind === 'advance' && GRANTED.includes(verdict) && !paidOutOn;

  return (
    <Stack gap="sm">
      {mayDecide && (
        <>
          <WriteButton
            label={t('approve')}
            endpoint={decideRequest}
            input={{ requestId, verdict: 'approved' }}
            question={{ title: t('approveQuestion') }}
          />
          <SheetButton
            look="danger"
            label={t('reject')}
            renderSheet={(close) => <RejectSheet requestId={requestId} onClose={close} />}
          />
        </>
      )}
      {mayReopen && (
        <WriteButton
          look="secondary"
          label={t('reopen')}
          endpoint={reopenRequest}
          input={{ requestId }}
          question={{ title: t('reopenQuestion'), message: t('reopenConsequence') }}
        />
      )}
      {mayPayOut && (
        <WriteButton
          label={t('payOut')}
          disabledBecause={hasLeft ? t('hasLeft') : undefined}
          endpoint={payOutAdvance}
          input={{ requestId }}
          question={{ title: t('payOutQuestion'), message: t('payOutConsequence') }}
        />
      )}
      {mayCancel && (
        <SheetButton
          look="plain"
          label={t('cancel')}
          renderSheet={(close) => <CancelSheet requestId={requestId} onClose={close} />}
        />
      )}
    </Stack>
  );
}
