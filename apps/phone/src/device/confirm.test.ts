import { Alert } from 'react-native';
import { confirm } from './confirm.ts';

const question = { title: 'Sign out?', confirmLabel: 'Sign out', cancelLabel: 'Cancel' };

test('the confirming button answers yes', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find(({ text }) => text === 'Sign out').onPress(),
    );

  expect(await confirm(question)).toBe(true);
});

test("Android's back button answers no", async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, _buttons, options) => options.onDismiss());

  expect(await confirm(question)).toBe(false);
});
