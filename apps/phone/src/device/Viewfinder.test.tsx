import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Viewfinder } from './Viewfinder.tsx';

jest.mock('react-native-compressor', () => ({ Image: { compress: async (uri: string) => `${uri}.small` } }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 1000 })) }));

test("the shutter gives the camera's picture, compressed", async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: 'file:///visitor' });
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: 0 } } });
  const onPhoto = jest.fn();
  await render(
    <QueryClientProvider client={client}>
      <Viewfinder shutterLabel="Take the photo" onPhoto={onPhoto} />
    </QueryClientProvider>,
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Take the photo' }));

  await waitFor(() => expect(onPhoto).toHaveBeenCalledWith({ uri: 'file:///visitor.small', size: 1000 }));
});
