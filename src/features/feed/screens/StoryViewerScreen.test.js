import { SECOND_MS } from '@rebond/functions/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { buildFeedCache, buildStory } from '../testing/feedData';
import { StoryViewerScreen } from './StoryViewerScreen';

const getButton = (name) => screen.getByRole('button', { name });
const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * SECOND_MS));

function renderViewer(firstStoryFields) {
  const stories = [
    buildStory({ id: 'First', createdAt: 1, ...firstStoryFields }),
    buildStory({ id: 'Second', createdAt: 2 }),
  ];
  return renderWithProviders(<StoryViewerScreen />, {
    params: { authorKey: 'user/leo' },
    cachedData: buildFeedCache({ stories }),
  });
}

test('the next story follows on its own', async () => {
  await renderViewer();
  await advanceSeconds(7);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('taps move forward and back', async () => {
  await renderViewer();
  fireEvent.press(getButton('Next story'));
  expect(screen.getByLabelText('Story 2 of 2')).toBeOnTheScreen();
  fireEvent.press(getButton('Previous story'));
  await advanceSeconds(0);
  expect(screen.getByLabelText('Story 1 of 2')).toBeOnTheScreen();
});

test('holding pauses the story', async () => {
  await renderViewer();
  fireEvent(getButton('Next story'), 'longPress');
  await advanceSeconds(10);
  expect(screen.getByText('First')).toBeOnTheScreen();
});

test('a story vanishes when it expires on screen', async () => {
  await renderViewer({ expiresAt: Date.now() + 2 * SECOND_MS });
  fireEvent.press(getButton('Pause'));
  await advanceSeconds(6);
  expect(screen.queryByText('First')).toBeNull();
});
