import { AppError } from '@rebond/functions/domain/AppError';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createScopedStorage } from '../../../api/scopedStorage';
import { createMemoryStorage } from '../../../testing/createTestServices';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { createPost, fetchPost } from '../api/posts';
import { useDrafts } from '../hooks/useDrafts';
import { DraftCard } from './DraftCard';
import { FeedTask } from './FeedTask';

jest.mock('../api/posts');

const MEDIA_URL = 'https://media.example.com/camille/draft';
const DRAFT = {
  id: 'draft',
  authorType: 'user',
  authorId: 'camille',
  kind: 'post',
  caption: 'Vamos',
  file: { uri: 'file:///photo.jpg', mediaType: 'photo' },
};
const FAILED_DRAFT = { ...DRAFT, mediaUrl: MEDIA_URL, errorReason: 'serverUnavailable' };

let storage;
let mediaStore;

const getAccountStorage = () => createScopedStorage(storage, 'camille');
const neverSettle = () => new Promise(() => {});

function waitUntilEmpty(name) {
  return waitFor(async () => expect(await getAccountStorage().read(name)).toEqual([]));
}

function DraftCards() {
  return useDrafts().drafts.map((draft) => <DraftCard key={draft.id} draft={draft} />);
}

function startApp(isOnline) {
  return renderWithProviders(
    <>
      <DraftCards />
      <FeedTask />
    </>,
    { isOnline, services: { storage, mediaStore } },
  );
}

async function startWithDraft(draft, { isOnline = true } = {}) {
  await getAccountStorage().write('postDrafts', [draft]);
  return startApp(isOnline);
}

function restartOnline() {
  screen.unmount();
  return startApp(true);
}

async function discardDraft() {
  await userEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  await waitFor(() => expect(screen.getAllByRole('button', { name: 'Discard' })).toHaveLength(2));
  await userEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
  await waitUntilEmpty('postDrafts');
}

beforeEach(() => {
  createPost.mockReset();
  fetchPost.mockReset();
  storage = createMemoryStorage();
  mediaStore = { upload: jest.fn(async () => MEDIA_URL), remove: jest.fn() };
});

describe.each(['post', 'story'])('a restart while a %s is sent', (kind) => {
  test('repeats an interrupted upload at the same path', async () => {
    mediaStore.upload.mockImplementationOnce(neverSettle);
    await startWithDraft({ ...DRAFT, kind });
    await waitFor(() => expect(mediaStore.upload).toHaveBeenCalled());

    await restartOnline();

    await waitUntilEmpty('postDrafts');
    const uploadPaths = mediaStore.upload.mock.calls.map(([file]) => file.path);
    expect(uploadPaths).toEqual(['camille/draft', 'camille/draft']);
  });

  test('repeats an interrupted write with the same id and file', async () => {
    createPost.mockImplementationOnce(neverSettle);
    await startWithDraft({ ...DRAFT, kind });
    await waitFor(() => expect(createPost).toHaveBeenCalled());

    await restartOnline();

    await waitUntilEmpty('postDrafts');
    const expectedPost = { id: 'draft', kind, mediaUrl: MEDIA_URL };
    expect(createPost.mock.calls.map(([, post]) => post)).toMatchObject([
      expectedPost,
      expectedPost,
    ]);
    expect(mediaStore.upload).toHaveBeenCalledTimes(1);
  });
});

describe('discarding a draft', () => {
  test('removes the local file', async () => {
    const { services } = await startWithDraft(FAILED_DRAFT);
    await discardDraft();
    expect(services.mediaFiles.remove).toHaveBeenCalledWith(DRAFT.file);
  });

  test('offline, removes the uploaded file at the next start with a network', async () => {
    await startWithDraft(FAILED_DRAFT, { isOnline: false });
    await discardDraft();

    await restartOnline();

    await waitUntilEmpty('unusedUploads');
    expect(mediaStore.remove.mock.calls).toEqual([[MEDIA_URL]]);
  });

  test('repeats a failed removal at the next start', async () => {
    mediaStore.remove.mockRejectedValueOnce(new AppError('serverUnavailable', 'No response'));
    await startWithDraft(FAILED_DRAFT);
    await discardDraft();
    await waitFor(() => expect(mediaStore.remove).toHaveBeenCalled());

    await restartOnline();

    await waitUntilEmpty('unusedUploads');
    expect(mediaStore.remove).toHaveBeenCalledTimes(2);
  });

  test('keeps the uploaded file of a post that was in fact written', async () => {
    fetchPost.mockResolvedValue({ id: DRAFT.id });
    await startWithDraft(FAILED_DRAFT);
    await discardDraft();
    await waitUntilEmpty('unusedUploads');
    expect(mediaStore.remove).not.toHaveBeenCalled();
  });
});
