import { AppError } from '@rebond/functions/domain/AppError';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { createPost } from '../api/posts';
import { FeedTask } from '../components/FeedTask';
import { PostComposerScreen } from './PostComposerScreen';

jest.mock('../api/posts');
jest.mock('../../../api/firestore', () => ({ createDocumentId: () => 'draft' }));

const MEGABYTE = 1024 * 1024;
const PHOTO = { uri: 'file:///photo.jpg', mediaType: 'photo', byteCount: MEGABYTE };
const VIDEO = { ...PHOTO, mediaType: 'video', durationSeconds: 10 };
const MEDIA_URL = 'https://media.example.com/camille/draft';

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const createMediaStore = () => ({ upload: jest.fn(async () => MEDIA_URL), remove: jest.fn() });

// A pending write keeps the composer open, as it has no screen to go back to.
beforeEach(() => createPost.mockReset().mockReturnValue(new Promise(() => {})));

function renderComposer({ mediaStore, ...options } = {}) {
  return renderWithProviders(
    <>
      <PostComposerScreen />
      <FeedTask />
    </>,
    { isOnline: true, services: { mediaStore }, ...options },
  );
}

async function publishPhoto(mediaStore) {
  await renderComposer({ mediaStore, params: { capturedFile: PHOTO } });
  await press('Publish');
}

test('an empty post cannot be published', async () => {
  await renderComposer();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

describe('without a media store', () => {
  test('offers no media control', async () => {
    await renderComposer();
    expect(screen.queryByRole('button', { name: /Camera|Gallery/ })).toBeNull();
  });

  test.each([
    [{ kind: 'story' }, { kind: 'story', authorType: 'user', authorId: 'camille' }],
    [{ clubId: 'club' }, { kind: 'announcement', authorType: 'club', authorId: 'club' }],
  ])('publishes text with the parameters %j', async (params, expectedFields) => {
    await renderComposer({ params, isOnline: false });
    fireEvent.changeText(screen.getByLabelText('Caption'), ' Vamos ');
    await press('Publish');
    await screen.findByText('Waiting for a connection');
    act(() => onlineManager.setOnline(true));
    await waitFor(() => expect(createPost).toHaveBeenCalledTimes(1));
    expect(createPost.mock.lastCall[1]).toMatchObject({ caption: 'Vamos', ...expectedFields });
  });
});

test.each([
  [{ ...VIDEO, durationSeconds: 61 }, 'A video can last 60 seconds at most.'],
  [{ ...VIDEO, byteCount: 51 * MEGABYTE }, 'A video can be 50 MB at most.'],
  [{ ...PHOTO, byteCount: 11 * MEGABYTE }, 'A photo can be 10 MB at most.'],
])('%j is refused with its limit', async (file, expectedMessage) => {
  const { services } = await renderComposer({ mediaStore: createMediaStore() });
  services.mediaFiles.pick.mockResolvedValue(file);
  await press('Gallery');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('the size limit applies after compression', async () => {
  const { services } = await renderComposer({ mediaStore: createMediaStore() });
  services.mediaFiles.pick.mockResolvedValue({ ...PHOTO, byteCount: 20 * MEGABYTE });
  services.mediaFiles.compress.mockResolvedValue(PHOTO);
  await press('Gallery');
  expect(await screen.findByRole('button', { name: 'Remove the photo' })).toBeOnTheScreen();
});

test('a post cannot be published without the video that is being compressed', async () => {
  const { services } = await renderComposer({ mediaStore: createMediaStore() });
  services.mediaFiles.pick.mockResolvedValue(VIDEO);
  services.mediaFiles.compress.mockReturnValue(new Promise(() => {}));
  fireEvent.changeText(screen.getByLabelText('Caption'), 'Vamos');
  await press('Gallery');
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('shows the progress of an upload', async () => {
  const upload = (_file, onProgress) => new Promise(() => onProgress(0.4));
  await publishPhoto({ upload });
  expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
});

test('a retry after a failed write reuses the id and the uploaded file', async () => {
  const mediaStore = createMediaStore();
  createPost.mockRejectedValueOnce(new AppError('serverUnavailable', 'No response'));
  await publishPhoto(mediaStore);
  await press('Retry');
  await waitFor(() => expect(createPost).toHaveBeenCalledTimes(2));
  expect(createPost.mock.calls.map(([, post]) => post.id)).toEqual(['draft', 'draft']);
  expect(mediaStore.upload).toHaveBeenCalledTimes(1);
});
