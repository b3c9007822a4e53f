import { ImageManipulator } from 'expo-image-manipulator';
import { Video } from 'react-native-compressor';
import { launchImageLibrary } from 'react-native-image-picker';
import { mediaFiles } from './mediaFiles';

const mockFileUris = new Set();

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-compressor', () => ({ Video: { compress: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  function createEntry(...segments) {
    const uri = segments.map((segment) => segment.uri ?? segment).join('/');
    const matchingUris = [...mockFileUris].filter((fileUri) => fileUri.startsWith(uri));
    return {
      uri,
      size: 1000,
      exists: matchingUris.length > 0,
      create: () => {},
      copy: async (destination) => mockFileUris.add(destination.uri),
      delete: () => matchingUris.forEach((fileUri) => mockFileUris.delete(fileUri)),
    };
  }
  const Paths = { document: 'file:///documents', basename: (uri) => uri.split('/').at(-1) };
  return { File: jest.fn(createEntry), Directory: jest.fn(createEntry), Paths };
});

const photo = { uri: 'file:///cache/a.jpg', mediaType: 'photo', byteCount: 1000 };
const video = { ...photo, uri: 'file:///cache/a.mov', mediaType: 'video', durationSeconds: 12 };

function mockImage(size) {
  const saveAsync = async () => ({ uri: 'file:///cache/encoded.jpg' });
  const context = {
    renderAsync: async () => ({ ...size, saveAsync, release: () => {} }),
    resize: jest.fn(() => context),
    release: () => {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => mockFileUris.clear());

describe('pick', () => {
  test.each([photo, video])('resolves the chosen $mediaType', async (file) => {
    const asset = { uri: file.uri, duration: file.durationSeconds };
    launchImageLibrary.mockResolvedValue({ assets: [asset] });
    await expect(mediaFiles.pick({ mediaType: 'mixed' })).resolves.toEqual(file);
  });

  test('resolves null when the user cancels', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    await expect(mediaFiles.pick({ mediaType: 'photo' })).resolves.toBeNull();
  });

  test('rejects when the picker reports an error', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });
    await expect(mediaFiles.pick({ mediaType: 'photo' })).rejects.toMatchObject({
      reason: 'mediaUnreadable',
    });
  });
});

describe('compress', () => {
  test('encodes even a small photo again, which drops its EXIF data', async () => {
    mockImage({ width: 100, height: 100 });
    expect((await mediaFiles.compress(photo)).uri).toBe('file:///cache/encoded.jpg');
  });

  test('limits the long side of a photo', async () => {
    const context = mockImage({ width: 3000, height: 4000 });
    await mediaFiles.compress(photo);
    expect(context.resize).toHaveBeenCalledWith({ height: 2048 });
  });

  test('keeps the duration of a transcoded video', async () => {
    Video.compress.mockResolvedValue('file:///cache/b.mp4');
    expect(await mediaFiles.compress(video)).toEqual({ ...video, uri: 'file:///cache/b.mp4' });
  });

  test('rejects a video that was not transcoded, since it keeps its location', async () => {
    Video.compress.mockResolvedValue(video.uri);
    await expect(mediaFiles.compress(video)).rejects.toMatchObject({ reason: 'mediaUnreadable' });
  });
});

describe('persisted files', () => {
  test('are copied to the document directory', async () => {
    const { uri } = await mediaFiles.persist(photo);
    expect(uri).toBe('file:///documents/drafts/a.jpg');
    expect([...mockFileUris]).toEqual([uri]);
  });

  test('are found again after the document directory has moved', async () => {
    const { uri } = await mediaFiles.persist(photo);
    const movedPhoto = { ...photo, uri: 'file:///previous-documents/drafts/a.jpg' };
    expect((await mediaFiles.persist(movedPhoto)).uri).toBe(uri);
  });

  test('are removed one at a time', async () => {
    const persistedVideo = await mediaFiles.persist(video);
    await mediaFiles.remove(await mediaFiles.persist(photo));
    expect([...mockFileUris]).toEqual([persistedVideo.uri]);
  });

  test('are removed together, without touching other files', async () => {
    mockFileUris.add(photo.uri);
    await mediaFiles.persist(photo);
    await mediaFiles.removeAll();
    expect([...mockFileUris]).toEqual([photo.uri]);
  });
});
