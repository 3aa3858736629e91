import type { Position } from '@studio/domain/places/place';
import { Accuracy, getCurrentPositionAsync, type LocationObject } from 'expo-location';
import { giveUpAfter } from './giveUpAfter.ts';

const PATIENCE_MS = 12_000;

export interface Location {
  /** Needs the location permission. Gives nothing when location is turned off, or no fix comes in time. */
  current(): Promise<Position | undefined>;
}

function positionFrom({ coords, timestamp, mocked = false }: LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    ageSeconds: (Date.now() - timestamp) / 1000,
    isMocked: mocked,
  };
}

export const location: Location = {
  current() {
    const position = getCurrentPositionAsync({ accuracy: Accuracy.High }).then(positionFrom);
    return giveUpAfter(PATIENCE_MS, position).catch(() => undefined);
  },
};
