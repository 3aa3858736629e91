import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Button } from './Button.tsx';
import { Sheet } from './Sheet.tsx';
import { ToastProvider, useToast } from './Toast.tsx';

function RecordingSheet() {
  const toast = useToast();

  return (
    <Sheet title="Voice note" onClose={jest.fn()}>
      <Button label="Record" onPress={() => toast('Could not record')} />
    </Sheet>
  );
}

test("a toast shows in an open sheet's own window", async () => {
  await render(<RecordingSheet />, { wrapper: ToastProvider });
  const [sheet] = screen.container.queryAll((element) => element.type === 'Modal');

  await fireEvent.press(screen.getByRole('button', { name: 'Record' }));

  expect(within(sheet).getByText('Could not record')).toBeOnTheScreen();
});
