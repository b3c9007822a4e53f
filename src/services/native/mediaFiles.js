import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Video } from 'react-native-compressor';
import { launchImageLibrary } from 'react-native-image-picker';
import { createMediaFile } from './createMediaFile';
import { withErrorReason } from './withErrorReason';

const MAX_PHOTO_SIDE_PIXELS = 2048;
const MAX_VIDEO_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 0.8;

const getDraftDirectory = () => new Directory(Paths.document, 'drafts');
const getDraftFile = ({ uri }) => new File(getDraftDirectory(), Paths.basename(uri));

async function pickFile({ mediaType }) {
  const { didCancel, errorCode, assets } = await launchImageLibrary({ mediaType });
  if (didCancel) return null;
  if (errorCode) throw new Error(`launchImageLibrary failed: errorCode=${errorCode}`);
  const [{ uri, duration }] = assets;
  // Only video assets have a duration.
  return createMediaFile(uri, {
    mediaType: duration === undefined ? 'photo' : 'video',
    durationSeconds: duration,
  });
}

/** Decodes the pixels and encodes a new JPEG, which carries no EXIF data. */
async function compressPhoto(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync();
  const longSide = image.width >= image.height ? 'width' : 'height';
  if (image[longSide] > MAX_PHOTO_SIDE_PIXELS) {
    image.release();
    image = await context.resize({ [longSide]: MAX_PHOTO_SIDE_PIXELS }).renderAsync();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return uri;
}

/** Transcodes the tracks into a new container, which carries no location metadata. */
async function compressVideo(sourceUri) {
  const uri = await Video.compress(sourceUri, {
    compressionMethod: 'auto',
    maxSize: MAX_VIDEO_SIDE_PIXELS,
    minimumFileSizeForCompress: 0,
  });
  // When the export fails on iOS, the library resolves the source file, metadata included.
  if (Paths.basename(uri) === Paths.basename(sourceUri)) {
    throw new Error('Video.compress returned the source file');
  }
  return uri;
}

async function compressFile(file) {
  const compress = file.mediaType === 'video' ? compressVideo : compressPhoto;
  return createMediaFile(await compress(file.uri), file);
}

async function persistFile(file) {
  const draftFile = getDraftFile(file);
  if (!draftFile.exists) {
    getDraftDirectory().create({ idempotent: true });
    await new File(file.uri).copy(draftFile, { overwrite: true });
  }
  return { ...file, uri: draftFile.uri };
}

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

export const mediaFiles = {
  pick: (options) => withErrorReason('mediaUnreadable', () => pickFile(options)),
  compress: (file) => withErrorReason('mediaUnreadable', () => compressFile(file)),
  persist: (file) => withErrorReason('mediaUnreadable', () => persistFile(file)),
  remove: async (file) => deleteIfExists(getDraftFile(file)),
  removeAll: async () => deleteIfExists(getDraftDirectory()),
};
