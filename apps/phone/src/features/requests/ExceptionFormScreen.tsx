import type { StaticScreenProps } from '@react-navigation/native';
import type { Place } from '@studio/domain/places/place';
import { requestException } from '@studio/domain/requests/endpoints';
import { REQUEST_NAMES } from '@studio/domain/requests/request';
import type { ReactElement } from 'react';
import { FormScreen, TextField, useNewId, useWriteForm } from '../../forms/index.ts';
import { useText } from './text.ts';
import { useShowVerdict } from './useShowVerdict.ts';

export function ExceptionFormScreen({ route }: StaticScreenProps<{ place?: Place }>): ReactElement {
  const t = useText();
  const form = useWriteForm(requestException, {
    defaults: { id: useNewId(), place: route.params.place, note: '' },
    onSaved: useShowVerdict(),
  });

  return (
    <FormScreen title={t(REQUEST_NAMES.zone_exception)} form={form} submitLabel={t('send')}>
      <TextField
        control={form.control}
        name="note"
        kind="paragraph"
        label={t('whereAndWhy')}
        hint={t('exceptionHint')}
      />
    </FormScreen>
  );
}
