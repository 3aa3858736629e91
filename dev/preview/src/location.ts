import { STUDIO_PLACE } from '@studio/dev-server/demo/studioPlace';
import { parsePlace } from '@studio/domain/places/place';
import type { Location } from '@studio/phone/src/device/location.ts';

/** The preview stands in the demo studio, unless its address says otherwise: `?at=33.3206,44.3661`. */
export const location: Location = {
  async current() {
    const elsewhere = parsePlace(new URLSearchParams(window.location.search).get('at') ?? '');
    return { ...(elsewhere ?? STUDIO_PLACE), accuracyM: 10, ageSeconds: 0, isMocked: false };
  },
};
