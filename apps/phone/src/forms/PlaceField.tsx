import { formatPlace, googleMapsLink, parsePlace, type Place } from '@studio/domain/places/place';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Linking } from 'react-native';
import { useDevice } from '../device/device.ts';
import { defineText } from '../language/defineText.ts';
import { PermissionNotice } from '../permissions/PermissionNotice.tsx';
import { usePermission } from '../permissions/usePermission.ts';
import { AlertText, Button, IconButton, Stack } from '../ui/index.ts';
import { Input } from '../ui/Input.tsx';
import { Field, FieldBox, type FieldProps } from './Field.tsx';

/** Fails validation, so that text which could not be read is never saved as "no place". */
const UNREADABLE: Place = { lat: NaN, lng: NaN };

const useText = defineText({
  hint: { en: 'Paste coordinates or a maps link.', ar: 'الصق الإحداثيات أو رابط الخريطة.' },
  unreadable: {
    en: 'No coordinates found. In the map app, hold the place and copy its two numbers.',
    ar: 'لم نجد إحداثيات. اضغط مطولاً على المكان في تطبيق الخرائط وانسخ الرقمين.',
  },
  useMine: { en: 'Use my position', ar: 'استخدام موقعي الحالي' },
  noPosition: {
    en: 'Your position could not be found. Turn location on and try again.',
    ar: 'تعذّر تحديد موقعك. شغّل خدمة الموقع وحاول مجدداً.',
  },
  showOnMap: { en: 'Show on the map', ar: 'عرض على الخريطة' },
});

/** Its value is `{ lat, lng }`, or null while it is empty. */
export function PlaceField<Values extends FieldValues>({
  control,
  name,
  ...labelling
}: FieldProps<Values>): ReactElement {
  const t = useText();
  const { location } = useDevice();
  const permission = usePermission('location');
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [text, setText] = useState(value ? formatPlace(value) : '');
  const place = parsePlace(text);

  function enter(entered: string): void {
    setText(entered);
    onChange(entered.trim() ? (parsePlace(entered) ?? UNREADABLE) : null);
  }

  const locating = useMutation({
    mutationFn: () => location.current(),
    onSuccess: (position) => position && enter(formatPlace(position)),
  });

  async function locate(): Promise<void> {
    if (await permission.request()) locating.mutate();
  }

  return (
    <Stack gap="sm">
      <Field
        hint={t('hint')}
        {...labelling}
        error={fieldState.error && (fieldState.error.message ?? t('unreadable'))}
      >
        <FieldBox hasError={fieldState.invalid}>
          <Input
            ref={ref}
            aria-label={labelling.label}
            autoCapitalize="none"
            autoCorrect={false}
            style={{ writingDirection: 'ltr' }}
            value={text}
            onChangeText={enter}
          />
          {place && (
            <IconButton
              icon={MapIcon}
              color="accent"
              label={t('showOnMap')}
              onPress={() => void Linking.openURL(googleMapsLink(place))}
            />
          )}
        </FieldBox>
      </Field>
      {!permission.isBlocked && (
        <Button
          look="secondary"
          icon={LocateFixed}
          label={t('useMine')}
          isBusy={locating.isPending}
          onPress={() => void locate()}
        />
      )}
      {locating.isSuccess && !locating.data && <AlertText>{t('noPosition')}</AlertText>}
      <PermissionNotice permission={permission} />
    </Stack>
  );
}
