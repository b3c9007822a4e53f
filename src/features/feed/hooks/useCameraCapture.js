import { MAX_VIDEO_SECONDS } from '@rebond/functions/domain/feed/media';
import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useToast } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';
import { feedKeys } from './feedKeys';

/** Asks on each mount. `isGranted` is undefined until the answer. */
export function useCameraPermission() {
  const { camera } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: feedKeys.cameraPermission,
    queryFn: () => camera.requestPermission({ withMicrophone: true }),
    networkMode: 'always',
    staleTime: 0,
    // Android's prompt pauses the app, so a refetch on focus would repeat it.
    refetchOnWindowFocus: false,
    meta: { isTransient: true },
  });
  return { isGranted: isError ? false : data, requestAgain: refetch };
}

/** Drives the `CameraView` that receives `cameraRef`, and passes each capture to `onCapture`. */
export function useCameraCapture(onCapture) {
  const { haptics } = useServices();
  const { showError } = useToast();
  const cameraRef = useRef(null);
  const [activeMode, setActiveMode] = useState(null);

  /** `mode` is 'photo' or 'video'. A recording ends on `stopRecording` or at the duration limit. */
  async function startCapture(mode) {
    haptics.play('impact');
    setActiveMode(mode);
    try {
      onCapture(
        mode === 'photo'
          ? await cameraRef.current.takePhoto()
          : await cameraRef.current.recordVideo({ maxDurationSeconds: MAX_VIDEO_SECONDS }),
      );
    } catch (error) {
      showError(error);
    } finally {
      setActiveMode(null);
    }
  }

  return {
    cameraRef,
    activeMode,
    startCapture,
    stopRecording: () => cameraRef.current.stopRecording(),
  };
}
