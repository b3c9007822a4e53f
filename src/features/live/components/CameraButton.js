import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';

/** `camera` comes from `useBroadcastCamera`. Draws nothing without a `LiveVideo` service. */
export function CameraButton({ camera }) {
  const { t } = useTranslation();
  if (camera.isDenied) {
    return (
      <IconButton
        icon="camera-off"
        variant="onMedia"
        label={t('live.camera.allow')}
        onPress={camera.requestAgain}
      />
    );
  }
  return (
    camera.hasVideo && (
      <IconButton
        icon="camera-flip"
        variant="onMedia"
        label={t('live.camera.flip')}
        onPress={camera.flip}
      />
    )
  );
}
