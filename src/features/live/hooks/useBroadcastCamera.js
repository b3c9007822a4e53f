import { useEffect, useMemo, useState } from 'react';
import { useToast } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';

function requestCamera(camera) {
  return camera.requestPermission({ withMicrophone: true }).catch(() => false);
}

/** Asks for the camera only when a `LiveVideo` service can publish it. */
export function useBroadcastCamera() {
  const { camera, externalLinks, liveVideo } = useServices();
  const { showError } = useToast();
  const [isGranted, setIsGranted] = useState(null);
  const [facing, setFacing] = useState('back');

  useEffect(() => {
    if (liveVideo) {
      requestCamera(camera).then(setIsGranted);
    }
  }, [camera, liveVideo]);

  return useMemo(
    () => ({
      hasVideo: isGranted === true,
      isDenied: isGranted === false,
      facing,
      flip: () => setFacing(facing === 'back' ? 'front' : 'back'),
      async requestAgain() {
        if (await requestCamera(camera)) {
          setIsGranted(true);
        } else {
          await externalLinks.openSettings().catch(showError);
        }
      },
    }),
    [camera, externalLinks, facing, isGranted, showError],
  );
}
