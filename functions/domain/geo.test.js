import { calculateDistanceKm, createLocationFields, getDistanceOrigin } from './geo.js';

test('measures 392 km from Paris to Lyon', () => {
  const distanceKm = calculateDistanceKm({ lat: 48.857, lng: 2.352 }, { lat: 45.764, lng: 4.836 });
  expect(Math.round(distanceKm)).toBe(392);
});

test('rounds a stored location to the 0.02° grid', () => {
  expect(createLocationFields({ lat: 45.7741, lng: -61.0591 })).toMatchObject({
    lat: 45.78,
    lng: -61.06,
  });
});

test('measures from the center of the region when the location is missing', () => {
  expect(getDistanceOrigin({ region: 'Corse', lat: null })).toEqual({ lat: 42.15, lng: 9.11 });
});
