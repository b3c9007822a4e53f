import { AppError } from '@rebond/functions/domain/AppError';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { FeedTask } from '../components/FeedTask';
import { usePhotoUpload } from './usePhotoUpload';

jest.mock('../../../api/firestore', () => ({ createDocumentId: () => 'photo' }));

const PHOTO = { uri: 'file:///photo.jpg', mediaType: 'photo', byteCount: 1000 };
const OWN_URL = 'https://media.example.com/camille/photo';

async function renderPhotoUpload({ pickedFile = PHOTO, isOnline = true } = {}) {
  const mediaStore = { upload: jest.fn(async () => OWN_URL), remove: jest.fn() };
  let photoUpload;
  function PhotoEditor() {
    photoUpload = usePhotoUpload();
    return <FeedTask />;
  }
  const { services } = await renderWithProviders(<PhotoEditor />, {
    isOnline,
    services: { mediaStore },
  });
  services.mediaFiles.pick.mockResolvedValue(pickedFile);
  return {
    mediaStore,
    uploadPhoto: () => act(() => photoUpload.uploadPhoto()),
    removePhoto: (url) => act(async () => photoUpload.removePhoto(url)),
  };
}

test("a photo is uploaded under the player's id", async () => {
  const { mediaStore, uploadPhoto } = await renderPhotoUpload();
  expect(await uploadPhoto()).toBe(OWN_URL);
  expect(mediaStore.upload.mock.lastCall[0]).toEqual({ ...PHOTO, path: 'camille/photo' });
});

test('a cancelled picker uploads nothing', async () => {
  const { mediaStore, uploadPhoto } = await renderPhotoUpload({ pickedFile: null });
  expect(await uploadPhoto()).toBeNull();
  expect(mediaStore.upload).not.toHaveBeenCalled();
});

test('a failed upload resolves null', async () => {
  const { mediaStore, uploadPhoto } = await renderPhotoUpload();
  mediaStore.upload.mockRejectedValue(new AppError('uploadFailed', 'No response'));
  expect(await uploadPhoto()).toBeNull();
});

test('offline, the player is told why', async () => {
  const { uploadPhoto } = await renderPhotoUpload({ isOnline: false });
  await uploadPhoto();
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test("only the player's own photo is removed", async () => {
  const { mediaStore, removePhoto } = await renderPhotoUpload();
  await removePhoto('https://media.example.com/leo/photo');
  await removePhoto(OWN_URL);
  await waitFor(() => expect(mediaStore.remove.mock.calls).toEqual([[OWN_URL]]));
});
