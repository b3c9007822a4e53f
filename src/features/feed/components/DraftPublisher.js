import { useDraftPublishing } from '../hooks/useDraftPublishing';

export function DraftPublisher() {
  useDraftPublishing();
  return null;
}
