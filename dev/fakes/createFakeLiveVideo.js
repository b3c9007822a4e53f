import { createElement } from 'react';
import { AppError } from '@rebond/functions/domain/AppError';
import { getDemoMediaUrl } from '../devServerUrls.mjs';

const isStreamUnavailable = (state) => state.isOffline || state.isLiveVideoDropped;

/** Every channel shows the same looping clip in the entry point's `VideoPlayer`. */
export function createFakeLiveVideo({ controls, VideoPlayer }) {
  function VideoView({ style, facing }) {
    return createElement(VideoPlayer, {
      style: [style, facing === 'front' && { transform: [{ scaleX: -1 }] }],
      uri: getDemoMediaUrl('device', 'rally.mp4'),
      contentFit: 'cover',
      isPaused: false,
      isMuted: true,
      isLooping: true,
    });
  }

  async function openStream(channelName) {
    if (isStreamUnavailable(controls.getState())) {
      throw new AppError('streamUnavailable', `Stream unavailable: channelName=${channelName}`);
    }
    const dropListeners = new Set();
    const close = controls.subscribe((state) => {
      if (isStreamUnavailable(state)) {
        close();
        dropListeners.forEach((listener) => listener());
      }
    });
    return {
      VideoView,
      onDrop(listener) {
        dropListeners.add(listener);
        return () => dropListeners.delete(listener);
      },
      close,
    };
  }

  return { publish: openStream, watch: openStream };
}
