import { useQueries } from '@tanstack/react-query';
import { array, object, string } from 'yup';
import { useAccount } from '../../../api/AccountProvider';
import { useStoredValue } from '../../../api/useStoredValue';
import { useServices } from '../../../services/ServicesProvider';
import { fetchPost } from '../api/posts';
import { feedKeys } from './feedKeys';

const UNUSED_UPLOADS = {
  name: 'unusedUploads',
  schema: array(object({ url: string().required(), postId: string() })),
  defaultValue: [],
};

/**
 * Returns `queueRemoval({ url, postId? })`, which resolves once the request is stored on the phone.
 * The file is kept if `posts/<postId>` exists.
 */
export function useQueueUploadRemoval() {
  const { updateValue } = useStoredValue(UNUSED_UPLOADS);
  return (upload) =>
    updateValue((uploads) => [...uploads.filter(({ url }) => url !== upload.url), upload]);
}

/** Removes the queued files. As queries, removals wait for the network and retry. Mount it once. */
export function useUploadRemoval() {
  const { firebase } = useAccount();
  const { mediaStore } = useServices();
  const { value: uploads, updateValue } = useStoredValue(UNUSED_UPLOADS);

  async function removeUpload({ url, postId }) {
    // A write that reported a failure may have succeeded, and its post then needs the file.
    const isUsed = postId && (await fetchPost(firebase, postId));
    if (!isUsed) {
      await mediaStore.remove(url);
    }
    await updateValue((entries) => entries.filter((entry) => entry.url !== url));
    return null;
  }

  useQueries({
    queries: uploads.map((upload) => ({
      queryKey: feedKeys.uploadRemoval(upload.url),
      queryFn: () => removeUpload(upload),
      meta: { isTransient: true },
    })),
  });
}
