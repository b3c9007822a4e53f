import { screen, userEvent } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { StoryCameraScreen } from './StoryCameraScreen';

const recordVideo = jest.fn(() => new Promise(() => {}));

function CameraView({ ref }) {
  useImperativeHandle(ref, () => ({ recordVideo }));
  return null;
}

function renderCamera(isGranted) {
  const camera = { requestPermission: async () => isGranted, CameraView };
  return renderWithProviders(<StoryCameraScreen />, { services: { camera } });
}

test('a recording is limited to 60 seconds', async () => {
  await renderCamera(true);
  await userEvent.press(await screen.findByRole('tab', { name: 'Video' }));
  await userEvent.press(screen.getByRole('button', { name: 'Start recording' }));
  expect(recordVideo).toHaveBeenCalledWith({ maxDurationSeconds: 60 });
});

test('a refused permission leaves the settings and the gallery', async () => {
  await renderCamera(false);
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Gallery' })).toBeEnabled();
});
