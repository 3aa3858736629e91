import { ZoneFormScreen } from './ZoneFormScreen.tsx';
import { ZonesScreen } from './ZonesScreen.tsx';

export const zoneScreens = { Zones: ZonesScreen, ZoneForm: ZoneFormScreen };
