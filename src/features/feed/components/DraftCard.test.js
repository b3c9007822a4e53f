import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { fetchPost } from '../api/posts';
import { DraftCard } from './DraftCard';

jest.mock('../api/posts');

const DRAFT = {
  id: 'draft',
  kind: 'post',
  caption: 'Vamos',
  file: { uri: 'file:///photo.jpg', mediaType: 'photo' },
  mediaUrl: 'https://media.example.com/camille/draft',
  errorReason: 'serverUnavailable',
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function pressLastDiscard() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).pop());
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function discardDraft(existingPost) {
  fetchPost.mockResolvedValue(existingPost);
  const { services } = await renderWithProviders(<DraftCard draft={DRAFT} />, {
    services: { mediaStore: { remove: jest.fn() } },
  });
  await pressLastDiscard();
  await pressLastDiscard();
  return services;
}

test('discarding removes the local file and the uploaded one', async () => {
  const { mediaFiles, mediaStore } = await discardDraft(null);
  expect(mediaFiles.remove).toHaveBeenCalledWith(DRAFT.file);
  expect(mediaStore.remove).toHaveBeenCalledWith(DRAFT.mediaUrl);
});

test('discarding keeps the uploaded file of a post that was in fact written', async () => {
  const { mediaFiles, mediaStore } = await discardDraft({ id: DRAFT.id });
  expect(mediaFiles.remove).toHaveBeenCalled();
  expect(mediaStore.remove).not.toHaveBeenCalled();
});
