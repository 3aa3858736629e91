import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { checkZoneDeletion, saveZone, trashZone, type Zone } from '@studio/domain/zones/endpoints';
import type { ReactElement } from 'react';
import {
  FormScreen,
  NumberField,
  PlaceField,
  TextField,
  TimeField,
  useNewId,
  useWriteForm,
} from '../../forms/index.ts';
import { TrashButton } from '../trash/TrashButton.tsx';
import { useObstacle } from '../trash/useObstacle.ts';
import { useText } from './text.ts';

const NEW_ZONE = { name: '', radiusM: 100, shiftStart: '09:00', shiftEnd: '17:00' };

function DeleteButton({ zoneId, onTrashed }: { zoneId: string; onTrashed(): void }): ReactElement {
  const obstacle = useObstacle(checkZoneDeletion, zoneId);
  return (
    <TrashButton endpoint={trashZone} id={zoneId} disabledBecause={obstacle?.message} onTrashed={onTrashed} />
  );
}

export function ZoneFormScreen({ route }: StaticScreenProps<{ zone?: Zone }>): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { zone } = route.params;
  const form = useWriteForm(saveZone, {
    defaults: { id: useNewId(), ...NEW_ZONE, ...zone },
    onSaved: navigation.goBack,
  });
  const { control } = form;

  return (
    <FormScreen title={zone?.name ?? t('add')} form={form}>
      <TextField control={control} name="name" label={t('name')} />
      <PlaceField control={control} name="place" label={t('centre')} />
      <NumberField control={control} name="radiusM" label={t('radius')} hint={t('radiusHint')} />
      <TimeField control={control} name="shiftStart" label={t('shiftStart')} />
      <TimeField control={control} name="shiftEnd" label={t('shiftEnd')} hint={zone && t('shiftHint')} />
      {zone && <DeleteButton zoneId={zone.id} onTrashed={navigation.goBack} />}
    </FormScreen>
  );
}
