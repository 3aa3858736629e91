import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { DatePicker } from './DatePicker.tsx';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

test("Android asks for the day and then for that day's time, in the company's zone", async () => {
  const open = jest.mocked(DateTimePickerAndroid.open);
  const answer = (time: string) => open.mock.lastCall[0].onValueChange({}, new Date(time));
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

  answer('2027-01-13T07:00:00Z');
  answer('2027-01-13T15:30:00Z');

  expect(open.mock.lastCall[0]).toMatchObject({
    mode: 'time',
    value: new Date('2027-01-13T07:00:00Z'),
    timeZoneName: 'Asia/Baghdad',
    is24Hour: false,
  });
  expect(onPick.mock.calls).toEqual([['2027-01-13T15:30:00.000Z']]);
});

test('a dialog that fails to open counts as cancelled, so that it can be opened again', async () => {
  const onCancel = jest.fn();
  await render(
    <DatePicker
      title="Day"
      mode="date"
      value="2027-01-10T07:00:00.000Z"
      timeZone="Asia/Baghdad"
      onCancel={onCancel}
    />,
  );

  jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onError(new Error('No activity'));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
