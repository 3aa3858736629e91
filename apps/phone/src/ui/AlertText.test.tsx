import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { AlertText } from './AlertText.tsx';

test('a screen reader is told what went wrong', async () => {
  await render(<AlertText>Wrong password</AlertText>);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Wrong password');
});
