import { isUploadedBy } from '../../domain/feed/media.js';

/** Removes the file at `url`, which may be null, only if `uploaderId` uploaded it. */
export async function removeMedia({ mediaRemover }, url, uploaderId) {
  if (mediaRemover && url && isUploadedBy(url, uploaderId)) {
    await mediaRemover.remove(url);
  }
}
