import { isUploadedBy } from '@rebond/functions/domain/feed/media';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../../../api/AccountProvider';
import { assertOnline } from '../../../api/errors';
import { createDocumentId } from '../../../api/firestore';
import { useToast } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';
import { useMediaPreparation } from './useMediaPreparation';
import { useQueueUploadRemoval } from './useUnusedUploads';

/**
 * For avatars, logos and covers. `uploadPhoto()` picks, compresses and uploads a photo, and resolves
 * its URL, or null after a cancellation or a failure, which a toast reports. `removePhoto(url)`
 * removes a replaced photo once the phone is online, if this player uploaded it.
 */
export function usePhotoUpload() {
  const { firebase, userId } = useAccount();
  const { mediaStore } = useServices();
  const { showError } = useToast();
  const { pickFile, isPreparing } = useMediaPreparation();
  const queueRemoval = useQueueUploadRemoval();
  const [progress, setProgress] = useState(0);

  const upload = useMutation({
    mutationFn: (file) => {
      assertOnline();
      const path = `${userId}/${createDocumentId(firebase)}`;
      return mediaStore.upload({ ...file, path }, setProgress);
    },
    onError: showError,
  });
  const removal = useMutation({ mutationFn: (url) => queueRemoval({ url }) });

  async function uploadPhoto() {
    setProgress(0);
    const file = await pickFile('photo');
    return file && upload.mutateAsync(file).catch(() => null);
  }

  function removePhoto(url) {
    if (mediaStore && url && isUploadedBy(url, userId)) {
      removal.mutate(url);
    }
  }

  return {
    isAvailable: Boolean(mediaStore),
    isUploading: isPreparing || upload.isPending,
    progress,
    uploadPhoto,
    removePhoto,
  };
}
