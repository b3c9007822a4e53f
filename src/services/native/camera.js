import { Camera } from 'react-native-vision-camera';
import { CameraView } from './views/CameraView';

export const camera = {
  /** Resolves the camera permission. Without the microphone permission, videos are silent. */
  async requestPermission({ withMicrophone }) {
    if ((await Camera.requestCameraPermission()) !== 'granted') return false;
    if (withMicrophone) await Camera.requestMicrophonePermission();
    return true;
  },
  CameraView,
};
