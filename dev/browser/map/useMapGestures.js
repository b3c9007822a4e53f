import { useRef } from 'react';

const TAP_TOLERANCE_PIXELS = 4;
const WHEEL_PIXELS_PER_DOUBLING = 300;

function getEventOffset({ currentTarget, clientX, clientY }) {
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  return { x: clientX - left - width / 2, y: clientY - top - height / 2 };
}

const getDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

function measurePointers(offsetsByPointerId) {
  const [first, second = first] = offsetsByPointerId.values();
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    spread: getDistance(first, second) || 1,
  };
}

/** Returns the DOM handlers for drag, pinch, wheel and tap. `onMove` takes a `moveCamera` move. */
export function useMapGestures({ onMove, onDragChange, onTap }) {
  const pointers = useRef(new Map()).current;

  function onPointerMove(event) {
    const { pointerId, currentTarget } = event;
    if (!pointers.has(pointerId) || event.buttons === 0) {
      pointers.delete(pointerId);
      return;
    }
    const offset = getEventOffset(event);
    if (!currentTarget.hasPointerCapture(pointerId)) {
      if (getDistance(offset, pointers.get(pointerId)) <= TAP_TOLERANCE_PIXELS) {
        return;
      }
      // The capture also keeps a drag that starts on a marker from clicking it.
      currentTarget.setPointerCapture(pointerId);
      onDragChange(true);
    }
    const start = measurePointers(pointers);
    const end = measurePointers(pointers.set(pointerId, offset));
    onMove({
      startOffset: start.center,
      endOffset: end.center,
      zoomFactor: end.spread / start.spread,
    });
  }

  function endPointer({ pointerId }) {
    pointers.delete(pointerId);
    onDragChange(pointers.size > 0);
  }

  return {
    onPointerDown: (event) => pointers.set(event.pointerId, getEventOffset(event)),
    onPointerMove,
    onPointerCancel: endPointer,
    onPointerUp(event) {
      const isDrag = event.currentTarget.hasPointerCapture(event.pointerId);
      if (!isDrag && !event.target.closest('.map-marker')) {
        onTap(getEventOffset(event));
      }
      endPointer(event);
    },
    onWheel(event) {
      const offset = getEventOffset(event);
      onMove({
        startOffset: offset,
        endOffset: offset,
        zoomFactor: 2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING),
      });
    },
  };
}
