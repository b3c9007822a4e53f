import { onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/AccountProvider';
import { getErrorReason } from '../../../api/errors';
import { useIsOnline } from '../../../api/useIsOnline';
import { useToast } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';
import { createPost } from '../api/posts';
import { feedKeys } from './feedKeys';
import { useActiveUpload } from './useActiveUpload';
import { useDrafts } from './useDrafts';

/** Publishes the drafts one at a time while the phone is online. Mount it once. */
export function useDraftPublishing() {
  const { t } = useTranslation();
  const { firebase, userId } = useAccount();
  const { mediaFiles, mediaStore } = useServices();
  const { showToast } = useToast();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { drafts, updateDraft, removeDraft } = useDrafts();
  const { setActiveUpload } = useActiveUpload();

  async function uploadFile(draft) {
    // An iOS app update moves the durable directory; `persist` returns the file's current URI.
    const file = await mediaFiles.persist(draft.file);
    const mediaUrl = await mediaStore.upload({ ...file, path: `${userId}/${draft.id}` }, (ratio) =>
      setActiveUpload({ draftId: draft.id, ratio }),
    );
    await updateDraft(draft, { mediaUrl });
    return mediaUrl;
  }

  async function publishDraft(draft) {
    const needsUpload = draft.file && !draft.mediaUrl;
    setActiveUpload({ draftId: draft.id, ratio: needsUpload ? 0 : 1 });
    const mediaUrl = needsUpload ? await uploadFile(draft) : draft.mediaUrl;
    const mediaType = draft.file?.mediaType;
    await createPost(firebase, { ...draft, uploaderId: userId, mediaUrl, mediaType });
    queryClient.invalidateQueries({ queryKey: feedKeys.author(draft.authorType, draft.authorId) });
    showToast(t('feed.drafts.published', { context: draft.kind }));
    await removeDraft(draft);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: publishDraft,
    onError: async (error, draft) => {
      // After a loss of connection, the draft waits and is sent again without a tap.
      if (onlineManager.isOnline()) {
        await updateDraft(draft, { errorReason: getErrorReason(error) });
      }
    },
    onSettled: () => setActiveUpload(null),
  });

  const nextDraft = drafts.find(({ errorReason }) => !errorReason);
  useEffect(() => {
    if (nextDraft && isOnline && !isPending) {
      mutate(nextDraft);
    }
  }, [nextDraft, isOnline, isPending, mutate]);
}
