import { array, object, string } from 'yup';
import { useStoredValue } from '../../../api/useStoredValue';
import { useServices } from '../../../services/ServicesProvider';
import { useQueueUploadRemoval } from './useUnusedUploads';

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
  const { mediaFiles } = useServices();
  const { value: drafts, updateValue } = useStoredValue(POST_DRAFTS);
  const queueRemoval = useQueueUploadRemoval();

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

  async function discardDraft(draft) {
    // In this order, an interruption cannot leave a draft that publishes a removed file.
    await removeDraft(draft);
    if (draft.mediaUrl) {
      await queueRemoval({ url: draft.mediaUrl, postId: draft.id });
    }
  }

  return {
    drafts,
    addDraft,
    updateDraft,
    removeDraft,
    retryDraft: (draft) => updateDraft(draft, { errorReason: null }),
    discardDraft,
  };
}
