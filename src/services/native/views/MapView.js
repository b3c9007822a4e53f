import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import NativeMapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { darkMapStyle, lightMapStyle } from '../../../theme/mapStyle';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_RENDER_DURATION_MS = 500;

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const toPosition = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

function toRegion(viewport) {
  const { latDelta, lngDelta } = viewport;
  return { ...toCoordinate(viewport), latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function toViewport(region) {
  return { ...toPosition(region), latDelta: region.latitudeDelta, lngDelta: region.longitudeDelta };
}

function MapMarker({ marker }) {
  // A tracked marker is rasterized on every frame, so tracking stops once its view has rendered.
  const [isTracked, setIsTracked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracked(false), MARKER_RENDER_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toCoordinate(marker)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={isTracked}
      // The Android marker reads this prop only; `aria-label` is not translated for it.
      accessibilityLabel={marker.label}
      onPress={() => marker.onPress?.()}
    >
      {marker.element}
    </Marker>
  );
}

export function MapView({
  ref,
  style,
  initialViewport,
  isDark,
  isInteractive = true,
  circle,
  markers = [],
  onViewportChange,
  onPress,
}) {
  const mapRef = useRef(null);
  useImperativeHandle(
    ref,
    () => ({ animateToViewport: (viewport) => mapRef.current.animateToRegion(toRegion(viewport)) }),
    [],
  );

  function handlePress({ nativeEvent }) {
    // A press on a marker also reaches the map.
    if (nativeEvent.action !== 'marker-press') onPress?.(toPosition(nativeEvent.coordinate));
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={style}
      provider={PROVIDER_GOOGLE}
      initialRegion={toRegion(initialViewport)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      customMapStyle={isDark ? darkMapStyle : lightMapStyle}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => onViewportChange?.(toViewport(region))}
      onPress={handlePress}
    >
      {circle && (
        <Circle
          center={toCoordinate(circle)}
          radius={circle.radiusKm * 1000}
          strokeWidth={2}
          strokeColor={circle.strokeColor}
          fillColor={circle.fillColor}
        />
      )}
      {markers.map((marker) => (
        <MapMarker key={marker.id} marker={marker} />
      ))}
    </NativeMapView>
  );
}
