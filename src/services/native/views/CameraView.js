import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
} from 'react';
import { AppState, View } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { AppError } from '@rebond/functions/domain/AppError';
import { createMediaFile } from '../createMediaFile';
import { withErrorReason } from '../withErrorReason';

// The recorder stops asynchronously; this margin keeps the file within `maxDurationSeconds`.
const STOP_MARGIN_MS = 500;

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function createRecorder(cameraRef) {
  // A rejection means that no recording is in progress. A recording reports its own failure.
  const stopRecording = () => cameraRef.current?.stopRecording().catch(() => {});

  async function takePhoto() {
    const { path } = await cameraRef.current.takePhoto();
    return createMediaFile(path, { mediaType: 'photo' });
  }

  async function recordVideo({ maxDurationSeconds }) {
    const stopTimer = setTimeout(stopRecording, maxDurationSeconds * 1000 - STOP_MARGIN_MS);
    const { path, duration } = await new Promise((onRecordingFinished, onRecordingError) => {
      cameraRef.current.startRecording({ fileType: 'mp4', onRecordingFinished, onRecordingError });
    }).finally(() => clearTimeout(stopTimer));
    return createMediaFile(path, { mediaType: 'video', durationSeconds: duration });
  }

  return {
    takePhoto: () => withErrorReason('cameraUnavailable', takePhoto),
    recordVideo: (options) => withErrorReason('cameraUnavailable', () => recordVideo(options)),
    stopRecording,
  };
}

export function CameraView({ ref, style, facing, isActive, onError }) {
  const cameraRef = useRef(null);
  const device = useCameraDevice(facing);
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  useImperativeHandle(ref, () => createRecorder(cameraRef), []);

  function reportError(message, cause) {
    onError?.(new AppError('cameraUnavailable', message, { cause }));
  }

  const reportMissingDevice = useEffectEvent(() =>
    reportError(`No camera device: facing=${facing}`),
  );
  useEffect(() => {
    if (!device) reportMissingDevice();
  }, [device]);

  if (!device) return <View style={style} />;
  return (
    <Camera
      ref={cameraRef}
      style={style}
      device={device}
      isActive={isActive && appState !== 'background'}
      photo
      video
      audio={Camera.getMicrophonePermissionStatus() === 'granted'}
      enableZoomGesture
      onError={(cause) => reportError(`Camera session failed: code=${cause.code}`, cause)}
    />
  );
}
