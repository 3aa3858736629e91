import { THE_STUDIO, type Appointment } from '@studio/domain/appointments/appointment';
import { googleMapsLink, wazeLink, type Place } from '@studio/domain/places/place';
import { useMutation } from '@tanstack/react-query';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { ErrorText, IconTile, Row, RowGroup, Sheet, SheetButton } from '../../ui/index.ts';
import { useText } from './text.ts';

function MapAppsSheet({
  title,
  place,
  onClose,
}: {
  title: string;
  place: Place;
  onClose(): void;
}): ReactElement {
  const t = useText();
  const opening = useMutation({ mutationFn: (url: string) => Linking.openURL(url), onSuccess: onClose });

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        <Row
          title={t('googleMaps')}
          leading={<IconTile icon={MapIcon} />}
          onPress={() => opening.mutate(googleMapsLink(place))}
        />
        <Row
          title={t('waze')}
          leading={<IconTile icon={Navigation} />}
          onPress={() => opening.mutate(wazeLink(place))}
        />
      </RowGroup>
      <ErrorText error={opening.error} />
    </Sheet>
  );
}

export function LocationButton({
  appointment: { place, placeName },
}: {
  appointment: Appointment;
}): ReactElement | null {
  const t = useText();
  if (!place) return null;

  return (
    <SheetButton
      look="secondary"
      icon={MapPin}
      label={t('location')}
      renderSheet={(close) => (
        <MapAppsSheet title={placeName ?? t(THE_STUDIO)} place={place} onClose={close} />
      )}
    />
  );
}
