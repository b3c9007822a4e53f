import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { camera } from './camera';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 1000 })) }));
jest.mock('react-native-vision-camera', () => ({
  useCameraDevice: jest.fn(),
  Camera: class extends require('react').Component {
    static requestCameraPermission = jest.fn();
    static requestMicrophonePermission = jest.fn();
    static getMicrophonePermissionStatus = () => 'granted';
    async takePhoto() {
      return { path: '/cache/photo.jpg' };
    }
    startRecording(callbacks) {
      this.callbacks = callbacks;
    }
    async stopRecording() {
      this.callbacks.onRecordingFinished({ path: 'file:///cache/video.mp4', duration: 59.6 });
    }
    render() {
      return null;
    }
  },
}));

function renderCamera(props) {
  const ref = createRef();
  render(<camera.CameraView ref={ref} facing="back" isActive {...props} />);
  return ref.current;
}

beforeEach(() => useCameraDevice.mockReturnValue({ id: 'back' }));

test('resolves false when the camera is denied', async () => {
  Camera.requestCameraPermission.mockResolvedValue('denied');
  await expect(camera.requestPermission({ withMicrophone: true })).resolves.toBe(false);
});

test('stays usable when only the microphone is denied', async () => {
  Camera.requestCameraPermission.mockResolvedValue('granted');
  Camera.requestMicrophonePermission.mockResolvedValue('denied');
  await expect(camera.requestPermission({ withMicrophone: true })).resolves.toBe(true);
});

test('resolves a photo with a file URI and its size', async () => {
  await expect(renderCamera().takePhoto()).resolves.toEqual({
    uri: 'file:///cache/photo.jpg',
    mediaType: 'photo',
    byteCount: 1000,
  });
});

test('stops a recording before maxDurationSeconds', async () => {
  const recording = renderCamera().recordVideo({ maxDurationSeconds: 60 });
  jest.advanceTimersByTime(59_999);
  await expect(recording).resolves.toMatchObject({ mediaType: 'video', durationSeconds: 59.6 });
});

test('rejects when the recording fails', async () => {
  jest
    .spyOn(Camera.prototype, 'startRecording')
    .mockImplementationOnce(({ onRecordingError }) => onRecordingError(new Error('storage')));
  await expect(renderCamera().recordVideo({ maxDurationSeconds: 60 })).rejects.toMatchObject({
    reason: 'cameraUnavailable',
  });
});

test('reports a device without the requested camera', () => {
  useCameraDevice.mockReturnValue(undefined);
  const onError = jest.fn();
  renderCamera({ onError });
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'cameraUnavailable' }));
});
