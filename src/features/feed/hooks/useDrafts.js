import { useMutation } from '@tanstack/react-query';
import { array, object, string } from 'yup';
import { useAccount } from '../../../api/AccountProvider';
import { useStoredValue } from '../../../api/useStoredValue';
import { useServices } from '../../../services/ServicesProvider';
import { fetchPost } from '../api/posts';

const POST_DRAFTS = {
  name: 'postDrafts',
  schema: array(
    object({
      id: string().required(),
      authorType: string().required(),
      authorId: string().required(),
      kind: string().required(),
      caption: string().defined(),
      matchId: string().nullable(),
      file: object({ uri: string().required(), mediaType: string().required() }).nullable(),
      mediaUrl: string().nullable(),
      errorReason: string().nullable(),
    }),
  ),
  defaultValue: [],
};

/**
 * The posts that this phone has yet to publish, oldest first. A draft's `id` becomes that of its
 * post; `mediaUrl` is set once its `file` is uploaded, and `errorReason` holds it until a retry.
 */
export function useDrafts() {
  const { firebase } = useAccount();
  const { mediaFiles, mediaStore } = useServices();
  const { value: drafts, updateValue } = useStoredValue(POST_DRAFTS);

  const { mutate: removeUnusedUpload } = useMutation({
    mutationFn: async ({ id, mediaUrl }) => {
      // A write that reported a failure may have succeeded, and its post then needs the file.
      if (mediaUrl && !(await fetchPost(firebase, id))) {
        await mediaStore.remove(mediaUrl);
      }
    },
  });

  async function addDraft(content) {
    const file = content.file && (await mediaFiles.persist(content.file));
    const draft = { ...content, file, mediaUrl: null, errorReason: null };
    await updateValue((entries) => [...entries.filter(({ id }) => id !== draft.id), draft]);
  }

  function updateDraft(draft, changes) {
    return updateValue((entries) =>
      entries.map((entry) => (entry.id === draft.id ? { ...entry, ...changes } : entry)),
    );
  }

  async function removeDraft(draft) {
    await updateValue((entries) => entries.filter(({ id }) => id !== draft.id));
    if (draft.file) {
      await mediaFiles.remove(draft.file);
    }
  }

  return {
    drafts,
    addDraft,
    updateDraft,
    removeDraft,
    retryDraft: (draft) => updateDraft(draft, { errorReason: null }),
    discardDraft(draft) {
      removeUnusedUpload(draft);
      return removeDraft(draft);
    },
  };
}
