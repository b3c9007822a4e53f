import { useDraftPublishing } from '../hooks/useDraftPublishing';
import { useUploadRemoval } from '../hooks/useUnusedUploads';

export function FeedTask() {
  useDraftPublishing();
  useUploadRemoval();
  return null;
}
