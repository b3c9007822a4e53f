import { useEffect, useRef } from 'react';
import { View } from 'react-native';

export function VideoPlayer({
  style,
  uri,
  isPaused,
  isMuted,
  isLooping,
  contentFit,
  onLoad,
  onEnd,
  onError,
}) {
  const videoRef = useRef(null);

  useEffect(() => {
    if (isPaused) {
      videoRef.current.pause();
    } else {
      // `play` rejects when a pause interrupts it. Load failures arrive as an `error` event.
      videoRef.current.play().catch(() => {});
    }
  }, [isPaused, uri]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        className="video-player"
        style={{ objectFit: contentFit }}
        src={uri}
        muted={isMuted}
        loop={isLooping}
        playsInline
        onLoadedMetadata={(event) => onLoad?.({ durationSeconds: event.target.duration })}
        onEnded={() => onEnd?.()}
        onError={() => onError?.()}
      />
    </View>
  );
}
