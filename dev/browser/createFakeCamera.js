import { useImperativeHandle, useRef } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { getDemoMediaUrl } from '../devServerUrls.mjs';
import { GALLERY_FILES } from './createFakeMediaFiles';

const SCENE_URLS = {
  back: getDemoMediaUrl('device', 'story-1.jpg'),
  front: getDemoMediaUrl('device', 'story-3.jpg'),
};

function CameraView({ style, facing, isActive, ref }) {
  const stopRecordingRef = useRef(null);
  const uri = SCENE_URLS[facing];

  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({ ...GALLERY_FILES.photo, uri }),
    async recordVideo({ maxDurationSeconds }) {
      const startTime = Date.now();
      await new Promise((resolve) => {
        stopRecordingRef.current = resolve;
        setTimeout(resolve, maxDurationSeconds * 1000);
      });
      const elapsedSeconds = (Date.now() - startTime) / 1000;
      return {
        ...GALLERY_FILES.video,
        durationSeconds: Math.min(elapsedSeconds, maxDurationSeconds),
      };
    },
    stopRecording: async () => stopRecordingRef.current?.(),
  }));

  return (
    <View style={style}>
      {isActive && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

export function createFakeCamera(controls) {
  return { requestPermission: async () => controls.isPermissionGranted('camera'), CameraView };
}
