import type { Place } from '@studio/domain/places/place';

export const STUDIO_PLACE: Place = { lat: 33.3152, lng: 44.3661 };
