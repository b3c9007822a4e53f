import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { BaseMap } from './BaseMap';
import { fitViewport, getOffsetOf, getPositionAt, getViewport, moveCamera } from './camera';
import { useMapGestures } from './useMapGestures';
import './MapView.css';

const IDLE_DELAY_MS = 120;

function Marker({ camera, marker }) {
  const { x, y } = getOffsetOf(camera, marker);
  const { label, onPress, element } = marker;
  const style = { transform: `translate(${x}px, ${y}px)` };
  return onPress ? (
    <button className="map-marker" style={style} aria-label={label} onClick={() => onPress()}>
      {element}
    </button>
  ) : (
    <div className="map-marker" style={style} role="img" aria-label={label} aria-hidden={!label}>
      {element}
    </div>
  );
}

function MapSurface({
  size,
  viewport,
  isDark,
  circle,
  markers = [],
  isInteractive = true,
  onViewportChange,
  onPress,
}) {
  // A gesture moves the camera until the next `viewport` replaces it.
  const [gesture, setGesture] = useState(null);
  const [isDragging, setIsDragging] = useState(false);
  const getCamera = (lastGesture) =>
    lastGesture?.viewport === viewport ? lastGesture.camera : fitViewport(viewport, size);
  const camera = getCamera(gesture);

  const gestureHandlers = useMapGestures({
    onMove: (move) =>
      setGesture((lastGesture) => ({ viewport, camera: moveCamera(getCamera(lastGesture), move) })),
    onDragChange: setIsDragging,
    onTap: (offset) => onPress?.(getPositionAt(camera, offset)),
  });

  const reportViewport = useEffectEvent(() => onViewportChange?.(getViewport(camera, size)));
  useEffect(() => {
    if (!isDragging) {
      const timer = setTimeout(() => reportViewport(), IDLE_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [camera.x, camera.y, camera.scale, isDragging]);

  return (
    <div
      className={isDark ? 'map map-dark' : 'map'}
      data-testid="map"
      {...(isInteractive && gestureHandlers)}
    >
      <BaseMap camera={camera} size={size} circle={circle} />
      {markers.map((marker) => (
        <Marker key={marker.id} camera={camera} marker={marker} />
      ))}
      <small aria-hidden>Natural Earth, GeoNames</small>
    </div>
  );
}

/** Like the native map, reports its viewport whenever it comes to rest. It moves without animation. */
export function MapView({ style, initialViewport, ref, ...surfaceProps }) {
  const [size, setSize] = useState(null);
  const [viewport, setViewport] = useState(initialViewport);

  useImperativeHandle(
    ref,
    () => ({ animateToViewport: (target) => setViewport({ ...target }) }),
    [],
  );

  function updateSize({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  return (
    <View style={style} onLayout={updateSize}>
      {size && <MapSurface size={size} viewport={viewport} {...surfaceProps} />}
    </View>
  );
}
