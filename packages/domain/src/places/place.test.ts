import { expect, test } from 'vitest';
import { metresBetween, parsePlace } from './place.ts';

const STUDIO = { lat: 33.3152, lng: 44.3661 };

test.each([
  [33.316099, 99.964],
  [33.3161, 100.075],
])('latitude %d is %d metres from the studio', (lat, metres) => {
  expect(metresBetween(STUDIO, { ...STUDIO, lat })).toBeCloseTo(metres, 3);
});

test('a degree of longitude is shorter away from the equator', () => {
  expect(metresBetween({ lat: 60, lng: 0 }, { lat: 60, lng: 1 })).toBeCloseTo(55_597, 0);
});

test.each([
  '33.3152, 44.3661',
  '33.3152 44.3661',
  '٣٣٫٣١٥٢، ٤٤٫٣٦٦١',
  'geo:33.3152,44.3661',
  'https://www.google.com/maps/@33.3152,44.3661,17z',
  'https://www.google.com/maps/place/Studio/@33.31,44.36,17z/data=!3m1!4b1!8m2!3d33.3152!4d44.3661',
  'https://maps.apple.com/?ll=33.3152,44.3661&q=Studio',
  'https://waze.com/ul?ll=33.3152%2C44.3661&navigate=yes',
])('%s is read as the studio', (pasted) => {
  expect(parsePlace(pasted)).toEqual(STUDIO);
});

test.each(['', 'Karrada', '33.3152', '133.3152, 44.3661', 'https://maps.app.goo.gl/Xy12'])(
  '"%s" is no place',
  (pasted) => {
    expect(parsePlace(pasted)).toBeUndefined();
  },
);
