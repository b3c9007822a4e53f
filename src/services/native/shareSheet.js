import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createMediaFile } from './createMediaFile';
import { withErrorReason } from './withErrorReason';

export const shareSheet = {
  shareText: (message) =>
    withErrorReason('shareFailed', async () => {
      await Share.share({ message });
    }),

  shareView: (viewRef) =>
    withErrorReason('shareFailed', async () => {
      const path = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
      const { uri } = createMediaFile(path, { mediaType: 'photo' });
      await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
    }),

  shareFile: ({ fileName, mimeType, text }) =>
    withErrorReason('shareFailed', async () => {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    }),
};
