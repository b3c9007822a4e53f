import { useTranslation } from 'react-i18next';
import { isTransientError } from '../../../api/errors';
import { useDialog } from '../../../components';
import { usePhotoUpload } from '../../feed/hooks/usePhotoUpload';
import { useClubCommand } from './useClubMutation';

/** `field` is 'logoUrl' or 'coverUrl'. A change is saved at once, so that no upload is left unused. */
export function useClubImage(clubId, field) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { isUploading, progress, uploadPhoto, removePhoto } = usePhotoUpload();
  const { mutate, isPending } = useClubCommand('setClubImage', {
    successMessage: t('clubs.editor.saved'),
    // After a lost response, the club may already show the file.
    onError: (error, { url }) => !isTransientError(error) && removePhoto(url),
  });

  async function changeImage() {
    const url = await uploadPhoto();
    if (url) {
      mutate({ clubId, field, url });
    }
  }

  async function removeImage() {
    const isConfirmed = await confirm({
      title: t(`clubs.editor.images.${field}.removeTitle`),
      confirmLabel: t('clubs.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate({ clubId, field, url: null });
    }
  }

  return { isUploading, isBusy: isUploading || isPending, progress, changeImage, removeImage };
}
