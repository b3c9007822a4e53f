import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../../services/ServicesProvider';
import { useTheme } from '../../../theme';
import { scaleViewport } from '../viewports';

/** Follows and moves the viewport of the `MapView` that receives `mapProps`. */
export function useMapViewport(initialViewport) {
  const { MapView } = useServices().views;
  const { isDark } = useTheme();
  const mapRef = useRef(null);
  const [viewport, setViewport] = useState(initialViewport);
  const moveTo = useCallback((target) => mapRef.current.animateToViewport(target), []);

  return {
    MapView,
    mapProps: { ref: mapRef, initialViewport, isDark, onViewportChange: setViewport },
    viewport,
    moveTo,
    scaleBy: (factor) => moveTo(scaleViewport(viewport, factor)),
  };
}
