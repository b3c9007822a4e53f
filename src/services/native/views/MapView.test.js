import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { MapView } from './MapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

const viewport = { lat: 45, lng: 4, latDelta: 1, lngDelta: 2 };
const region = { latitude: 45, longitude: 4, latitudeDelta: 1, longitudeDelta: 2 };
const renderMap = (props, options) =>
  render(<MapView initialViewport={viewport} {...props} />, options);

test('reports the viewport after a move', () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });
  fireEvent(screen.root, 'regionChangeComplete', region);
  expect(onViewportChange).toHaveBeenCalledWith(viewport);
});

test('animates to a viewport', () => {
  const ref = createRef();
  const animateToRegion = jest.fn();
  renderMap({ ref }, { createNodeMock: () => ({ animateToRegion }) });
  ref.current.animateToViewport(viewport);
  expect(animateToRegion).toHaveBeenCalledWith(region);
});

test('reports the position of a press on the map', () => {
  const onPress = jest.fn();
  renderMap({ onPress });
  fireEvent.press(screen.root, { nativeEvent: { coordinate: region } });
  expect(onPress).toHaveBeenCalledWith({ lat: 45, lng: 4 });
});

test('does not report a press on a marker as a press on the map', () => {
  const onPress = jest.fn();
  renderMap({ onPress });
  fireEvent.press(screen.root, { nativeEvent: { action: 'marker-press', coordinate: region } });
  expect(onPress).not.toHaveBeenCalled();
});

test('converts the radius of the circle to meters', () => {
  renderMap({ circle: { lat: 45, lng: 4, radiusKm: 25 } });
  expect(screen.root.findByType('Circle')).toHaveProp('radius', 25_000);
});

test('stops rasterizing a marker once it has rendered', () => {
  renderMap({ markers: [{ id: 'a', lat: 45, lng: 4, label: 'Open de Lyon' }] });
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByLabelText('Open de Lyon')).toHaveProp('tracksViewChanges', false);
});
