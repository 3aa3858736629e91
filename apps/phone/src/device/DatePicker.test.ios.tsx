import { fireEvent, render, screen } from '@testing-library/react-native';
import { DatePicker } from './DatePicker.tsx';

test('the wheel gives its value when Done is tapped', async () => {
  const onPick = jest.fn();
  await render(
    <DatePicker
      title="New time"
      mode="datetime"
      value="2027-01-10T07:00:00.000Z"
      timeZone="Asia/Baghdad"
      onPick={onPick}
    />,
  );

  await fireEvent(screen.getByLabelText('New time'), 'change', {
    nativeEvent: { timestamp: Date.parse('2027-01-13T15:30:00Z') },
  });
  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onPick.mock.calls).toEqual([['2027-01-13T15:30:00.000Z']]);
});
