// A camera is `{ x, y, scale }`: the map point at the center of the view, and pixels per map unit.
// An offset is `{ x, y }` in pixels from the center of the view.
import { projectPosition, unprojectPoint } from './projection.mjs';

const MIN_SCALE = 0.02;
const MAX_SCALE = 300;

const clampScale = (scale) => Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));

/** Returns the closest camera that shows all of the viewport. */
export function fitViewport({ lat, lng, latDelta, lngDelta }, { width, height }) {
  const topLeft = projectPosition({ lat: lat + latDelta / 2, lng: lng - lngDelta / 2 });
  const bottomRight = projectPosition({ lat: lat - latDelta / 2, lng: lng + lngDelta / 2 });
  const scale = Math.min(width / (bottomRight.x - topLeft.x), height / (bottomRight.y - topLeft.y));
  return { ...projectPosition({ lat, lng }), scale: clampScale(scale) };
}

export function getPositionAt(camera, offset) {
  return unprojectPoint({
    x: camera.x + offset.x / camera.scale,
    y: camera.y + offset.y / camera.scale,
  });
}

export function getOffsetOf(camera, position) {
  const { x, y } = projectPosition(position);
  return { x: (x - camera.x) * camera.scale, y: (y - camera.y) * camera.scale };
}

export function getViewport(camera, { width, height }) {
  const northWest = getPositionAt(camera, { x: -width / 2, y: -height / 2 });
  const southEast = getPositionAt(camera, { x: width / 2, y: height / 2 });
  return {
    ...unprojectPoint(camera),
    latDelta: northWest.lat - southEast.lat,
    lngDelta: southEast.lng - northWest.lng,
  };
}

/** Zooms by `zoomFactor` and moves the point under `startOffset` to `endOffset`. */
export function moveCamera(camera, { startOffset, endOffset, zoomFactor }) {
  const scale = clampScale(camera.scale * zoomFactor);
  return {
    x: camera.x + startOffset.x / camera.scale - endOffset.x / scale,
    y: camera.y + startOffset.y / camera.scale - endOffset.y / scale,
    scale,
  };
}
