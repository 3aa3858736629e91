import { z } from 'zod';
import { normalizeTyped } from '../language/typing.ts';

const EARTH_RADIUS_M = 6_371_000;

export const place = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export type Place = z.infer<typeof place>;

/** What a phone says about where it is. */
export const position = place.extend({
  accuracyM: z.number().min(0).nullable(),
  ageSeconds: z.number(),
  isMocked: z.boolean(),
});
export type Position = z.infer<typeof position>;

function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance. */
export function metresBetween(from: Place, to: Place): number {
  const northSouth = Math.sin(radians(to.lat - from.lat) / 2) ** 2;
  const eastWest = Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  const haversine = northSouth + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * eastWest;

  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

// A Google Maps link to a place holds both its pin and the middle of the map, so the pin comes first.
const GOOGLE_PIN = /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/;
const COORDINATE_PAIR = /(-?\d+\.\d+)(?:[,،\s+]|%2C|%20)+(-?\d+\.\d+)/i;

/** Reads "33.3152, 44.3661", or a Google Maps, Apple Maps or Waze link that holds coordinates. */
export function parsePlace(pasted: string): Place | undefined {
  const text = normalizeTyped(pasted).replaceAll('٫', '.');
  const [, lat, lng] = GOOGLE_PIN.exec(text) ?? COORDINATE_PAIR.exec(text) ?? [];

  return place.safeParse({ lat: Number(lat), lng: Number(lng) }).data;
}

export function formatPlace({ lat, lng }: Place): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

export function googleMapsLink({ lat, lng }: Place): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat}%2C${lng}`;
}

export function wazeLink({ lat, lng }: Place): string {
  return `https://waze.com/ul?ll=${lat}%2C${lng}&navigate=yes`;
}
