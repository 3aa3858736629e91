import { onceClosed } from './onceClosed.ts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("an iPhone's picker answers only after the half second that it takes to close", async () => {
  const onAnswer = jest.fn();
  void onceClosed(Promise.resolve('photo')).then(onAnswer);

  await jest.advanceTimersByTimeAsync(500);
  expect(onAnswer).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(100);
  expect(onAnswer).toHaveBeenCalledWith('photo');
});
