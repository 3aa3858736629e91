import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { locale } from './locale.ts';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

test('the direction that is already in force restarts nothing', async () => {
  await locale.setRightToLeft(false);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('another direction is forced, and the app restarts', () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  void locale.setRightToLeft(true);

  expect(forceRTL).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalled();
});
