import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Text } from '../ui/index.ts';
import { Viewfinder } from './Viewfinder.tsx';

jest.mock('react-native-compressor', () => ({ Image: { compress: async (uri: string) => `${uri}.small` } }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 1000 })) }));

const onPhoto = jest.fn();
const shutter = () => screen.getByRole('button', { name: 'Take the photo' });

async function openCamera() {
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: 0 } } });
  await render(
    <QueryClientProvider client={client}>
      <Viewfinder shutterLabel="Take the photo" onPhoto={onPhoto} fallback={<Text>Skip the photo</Text>} />
    </QueryClientProvider>,
  );

  const [camera] = screen.container.queryAll((element) => Boolean(element.props.onCameraReady));
  return camera;
}

test("the shutter gives the camera's picture, compressed", async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: 'file:///visitor' });
  await fireEvent(await openCamera(), 'cameraReady');

  await fireEvent.press(shutter());

  await waitFor(() => expect(onPhoto).toHaveBeenCalledWith({ uri: 'file:///visitor.small', size: 1000 }));
});

test('the shutter cannot be pressed before the camera is ready', async () => {
  await openCamera();

  expect(shutter()).toBeDisabled();
});

test('a camera that cannot start says so', async () => {
  await fireEvent(await openCamera(), 'mountError', { nativeEvent: { message: 'In use' } });

  expect(screen.getByText(/The camera did not start/)).toBeOnTheScreen();
});

test('a camera that cannot start leaves no empty frame above the explanation', async () => {
  const camera = await openCamera();

  await fireEvent(camera, 'mountError', { nativeEvent: { message: 'In use' } });

  expect(camera).not.toBeOnTheScreen();
});

test('the fallback appears only once the camera has failed to start', async () => {
  const camera = await openCamera();
  expect(screen.queryByText('Skip the photo')).toBeNull();

  await fireEvent(camera, 'mountError', { nativeEvent: { message: 'In use' } });

  expect(screen.getByText('Skip the photo')).toBeOnTheScreen();
});
