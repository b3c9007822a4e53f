// Google Maps style rules. Businesses and transit are hidden so that only the app's pins stand out.
export const lightMapStyle = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
];

export const darkMapStyle = [
  { elementType: 'geometry', stylers: [{ color: '#1F1F1F' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: '#A0AAB5' }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: '#111111' }] },
  { featureType: 'administrative', elementType: 'geometry', stylers: [{ color: '#5F6368' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: '#383838' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: '#24425A' }] },
  ...lightMapStyle,
];
