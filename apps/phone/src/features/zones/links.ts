import MapPin from 'lucide-react-native/icons/map-pin';
import type { Link } from '../../navigation/links.ts';

export const zonesLink: Link = {
  label: { en: 'Zones and shifts', ar: 'المواقع والدوام' },
  icon: MapPin,
  open: (navigation) => navigation.navigate('Zones'),
};
