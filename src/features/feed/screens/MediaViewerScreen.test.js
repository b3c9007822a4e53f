import { act, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { MediaViewerScreen } from './MediaViewerScreen';

test('a video that fails to load says so', async () => {
  const VideoPlayer = jest.fn(() => null);
  await renderWithProviders(<MediaViewerScreen />, {
    params: { mediaUrl: 'https://media.example.com/leo/video', mediaType: 'video' },
    services: { views: { VideoPlayer } },
  });
  act(() => VideoPlayer.mock.lastCall[0].onError());
  expect(screen.getByText('Could not be loaded')).toBeOnTheScreen();
});
