import { Linking, Platform } from 'react-native';
import { withErrorReason } from './withErrorReason';

function openUrl(url) {
  return withErrorReason('linkUnavailable', async () => {
    if (!/^https:\/\//i.test(url)) throw new Error('url must use the https scheme');
    await Linking.openURL(url);
  });
}

export const externalLinks = {
  openUrl,
  openDirections: ({ lat, lng }) =>
    openUrl(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}`
        : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
    ),
  openSettings: () => withErrorReason('linkUnavailable', () => Linking.openSettings()),
};
