import { MapPin, PositionDot } from './MapPin';

function getPinLabel(t, { count, tournaments }) {
  if (!tournaments) {
    return t('tournamentMap.cluster', { count });
  }
  const [{ name, venueText }] = tournaments;
  return `${venueText}, ${count === 1 ? name : t('tournamentMap.count', { count, countText: count })}`;
}

/** Returns the `markers` of a `MapView`: one for each of `pins`, and the player's `position`. */
export function createMarkers(t, { pins, selectedPinId, position, onPressPin }) {
  const pinMarkers = pins.map((pin) => {
    const isCluster = !pin.tournaments;
    const isSelected = pin.id === selectedPinId;
    return {
      id: [pin.id, pin.count, isCluster, isSelected].join(),
      lat: pin.lat,
      lng: pin.lng,
      label: getPinLabel(t, pin),
      onPress: () => onPressPin(pin),
      element: (
        <MapPin
          count={pin.count > 1 ? pin.count : null}
          isCluster={isCluster}
          isSelected={isSelected}
        />
      ),
    };
  });
  const positionMarker = position && {
    ...position,
    id: 'position',
    label: t('tournamentMap.myPosition'),
    element: <PositionDot />,
  };
  return [positionMarker, ...pinMarkers].filter(Boolean);
}
