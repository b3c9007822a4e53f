import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../../services/ServicesProvider';
import { useTheme } from '../../../theme';
import { scaleViewport } from '../viewports';

/**
 * Follows and moves the viewport of the `MapView` that receives `mapProps`. The map opens on
 * `homeViewport`, and moves whenever that is another object.
 */
export function useMapViewport(homeViewport) {
  const { MapView } = useServices().views;
  const { isDark } = useTheme();
  const mapRef = useRef(null);
  const [viewport, setViewport] = useState(homeViewport);
  const moveTo = useCallback((target) => mapRef.current.animateToViewport(target), []);

  const lastHomeViewportRef = useRef(homeViewport);
  useEffect(() => {
    if (homeViewport !== lastHomeViewportRef.current) {
      lastHomeViewportRef.current = homeViewport;
      moveTo(homeViewport);
    }
  }, [homeViewport, moveTo]);

  return {
    MapView,
    mapProps: { ref: mapRef, initialViewport: homeViewport, isDark, onViewportChange: setViewport },
    viewport,
    moveTo,
    scaleBy: (factor) => moveTo(scaleViewport(viewport, factor)),
  };
}
