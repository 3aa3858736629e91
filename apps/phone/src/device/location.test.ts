import { getCurrentPositionAsync, type LocationObject } from 'expo-location';
import { location } from './location.ts';

jest.mock('expo-location', () => ({ Accuracy: { High: 4 }, getCurrentPositionAsync: jest.fn() }));

const getPosition = jest.mocked(getCurrentPositionAsync);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a position comes with its accuracy, its age and whether it is mocked', async () => {
  const coords = { latitude: 33.3, longitude: 44.4, accuracy: 12 };
  getPosition.mockResolvedValue({ coords, timestamp: Date.now() - 3000, mocked: true } as LocationObject);

  expect(await location.current()).toEqual({
    lat: 33.3,
    lng: 44.4,
    accuracyM: 12,
    ageSeconds: 3,
    isMocked: true,
  });
});

test('a position that never arrives is given up within 15 seconds', async () => {
  getPosition.mockReturnValue(new Promise(() => {}));

  const position = location.current();
  jest.advanceTimersByTime(15_000);

  expect(await position).toBeUndefined();
});

test('there is no position while location is turned off', async () => {
  getPosition.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.current()).toBeUndefined();
});
