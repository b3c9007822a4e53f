import { useMemo } from 'react';
import Video from 'react-native-video';

export function VideoPlayer({
  style,
  uri,
  isPaused = false,
  isMuted = false,
  isLooping = false,
  contentFit = 'cover',
  onLoad,
  onEnd,
  onError,
}) {
  const source = useMemo(() => ({ uri }), [uri]);
  return (
    <Video
      style={style}
      source={source}
      paused={isPaused}
      muted={isMuted}
      repeat={isLooping}
      resizeMode={contentFit}
      // A muted video must not interrupt audio from another app.
      mixWithOthers={isMuted ? 'mix' : 'duck'}
      disableFocus={isMuted}
      onLoad={({ duration }) => onLoad?.({ durationSeconds: duration })}
      onEnd={() => onEnd?.()}
      onError={() => onError?.()}
    />
  );
}
