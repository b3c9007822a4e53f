import { File } from 'expo-file-system';

/** Describes a local file. Native libraries return either a `file://` URI or an absolute path. */
export function createMediaFile(pathOrUri, { mediaType, durationSeconds }) {
  const uri = pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
  return {
    uri,
    mediaType,
    byteCount: new File(uri).size,
    ...(mediaType === 'video' && { durationSeconds }),
  };
}
