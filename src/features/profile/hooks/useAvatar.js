import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/AccountProvider';
import { useToast } from '../../../components';
import { usePhotoUpload } from '../../feed/hooks/usePhotoUpload';
import { updateUser } from '../../players/api/players';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';

/** A change is saved at once, apart from the form, so that no uploaded file is left unused. */
export function useAvatar() {
  const { t } = useTranslation();
  const { firebase, userId } = useAccount();
  const { avatarUrl } = useCurrentPlayer();
  const { showToast, showError } = useToast();
  const { isAvailable, isUploading, progress, uploadPhoto, removePhoto } = usePhotoUpload();

  const { mutate: saveAvatar, isPending } = useMutation({
    mutationFn: ({ nextUrl }) => updateUser(firebase, userId, { avatarUrl: nextUrl }),
    onSuccess(_result, { previousUrl, nextUrl }) {
      showToast(t(nextUrl ? 'profile.edit.photoSaved' : 'profile.edit.photoRemoved'));
      if (previousUrl) {
        removePhoto(previousUrl);
      }
    },
    onError(error, { nextUrl }) {
      showError(error);
      if (nextUrl) {
        removePhoto(nextUrl);
      }
    },
  });

  async function changeAvatar() {
    const nextUrl = await uploadPhoto();
    if (nextUrl) {
      saveAvatar({ previousUrl: avatarUrl, nextUrl });
    }
  }

  return {
    isAvailable,
    isUploading,
    isBusy: isUploading || isPending,
    progress,
    changeAvatar,
    removeAvatar: () => saveAvatar({ previousUrl: avatarUrl, nextUrl: null }),
  };
}
