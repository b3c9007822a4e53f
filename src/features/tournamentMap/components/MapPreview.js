import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/ServicesProvider';
import { createStyles, radii, useTheme } from '../../../theme';
import { createViewport } from '../viewports';
import { MapPin } from './MapPin';

const RADIUS_KM = 4;

export function createPositionMarker({ lat, lng }) {
  return { id: `${lat},${lng}`, lat, lng, element: <MapPin icon="map-marker" /> };
}

/** A still map around `position`, hidden from screen readers. */
export function MapPreview({ position }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { MapView } = useServices().views;
  const marker = createPositionMarker(position);
  return (
    <View aria-hidden style={styles.frame}>
      <MapView
        key={marker.id}
        style={StyleSheet.absoluteFill}
        initialViewport={createViewport(position, RADIUS_KM)}
        isDark={isDark}
        isInteractive={false}
        markers={[marker]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    height: 140,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
}));
