import { assertDurationAllowed, assertSizeAllowed } from '@rebond/functions/domain/feed/media';
import { useMutation } from '@tanstack/react-query';
import { useToast } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';
import { feedKeys } from './feedKeys';

/**
 * `prepareFile(file)` and `pickFile(mediaType)` resolve a compressed file that is within the limits,
 * or null after a cancellation or a failure, which a toast reports.
 */
export function useMediaPreparation() {
  const { mediaFiles } = useServices();
  const { showError } = useToast();

  const { mutateAsync, isPending } = useMutation({
    mutationKey: feedKeys.mediaPreparation,
    mutationFn: async (getSourceFile) => {
      const sourceFile = await getSourceFile();
      if (!sourceFile) {
        return null;
      }
      assertDurationAllowed(sourceFile);
      const file = await mediaFiles.compress(sourceFile);
      assertSizeAllowed(file);
      return file;
    },
    onError: showError,
  });
  const prepare = (getSourceFile) => mutateAsync(getSourceFile).catch(() => null);

  return {
    isPreparing: isPending,
    prepareFile: (file) => prepare(() => file),
    pickFile: (mediaType) => prepare(() => mediaFiles.pick({ mediaType })),
  };
}
