import { fireEvent, render, screen } from '@testing-library/react-native';
import { VideoPlayer } from './VideoPlayer';

jest.mock('react-native-video', () => 'Video');

test('reports the duration once the video has loaded', () => {
  const onLoad = jest.fn();
  render(<VideoPlayer uri="file:///a.mp4" onLoad={onLoad} />);
  fireEvent(screen.root, 'load', { duration: 12.5 });
  expect(onLoad).toHaveBeenCalledWith({ durationSeconds: 12.5 });
});

test('leaves the audio of other apps playing while muted', () => {
  render(<VideoPlayer uri="file:///a.mp4" isMuted />);
  expect(screen.root.props).toMatchObject({ mixWithOthers: 'mix', disableFocus: true });
});
