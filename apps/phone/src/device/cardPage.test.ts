import { openAuthSessionAsync } from 'expo-web-browser';
import app from '../../app.json';
import { openCardPage } from './cardPage.ts';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

test("the card page opens in a browser that closes at the app's own scheme", async () => {
  await openCardPage('https://cards.example/page');

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://cards.example/page',
    `${app.expo.scheme}://payment`,
    { preferEphemeralSession: true },
  );
});
