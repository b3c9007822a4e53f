import { useEffect, useReducer } from 'react';

export const SHEET_CLOSE_MS = 200;
/** Time left for iOS to remove a modal before another one is presented. */
export const MODAL_DISMISS_MS = 50;

const hasStatus = (layers, status) => layers.some((layer) => layer.status === status);
const isInTransition = (layers) => hasStatus(layers, 'closing') || hasStatus(layers, 'dismissed');

function replaceStatus(layers, oldStatus, newStatus, sheetId) {
  return layers.map((layer) =>
    layer.status === oldStatus && (!sheetId || layer.sheetId === sheetId)
      ? { ...layer, status: newStatus }
      : layer,
  );
}

function reduceLayers(layers, { type, sheetId }) {
  switch (type) {
    case 'open':
      return [...layers, { sheetId, status: isInTransition(layers) ? 'waiting' : 'open' }];
    case 'close': {
      const remainingLayers = layers.filter(
        (layer) => layer.sheetId !== sheetId || layer.status !== 'waiting',
      );
      return replaceStatus(remainingLayers, 'open', 'closing', sheetId);
    }
    case 'dismiss':
      return replaceStatus(layers, 'closing', 'dismissed');
    case 'remove': {
      const remainingLayers = layers.filter((layer) => layer.status !== 'dismissed');
      return replaceStatus(remainingLayers, 'waiting', 'open');
    }
    default:
      throw new Error(`Unknown sheet layer action: type=${type}`);
  }
}

/**
 * Tracks the stack of sheets. iOS cannot present a modal while another one is being dismissed, so
 * each layer goes through `waiting`, `open`, `closing` (animating) and `dismissed` (unmounted).
 */
export function useSheetLayers() {
  const [layers, dispatchLayerAction] = useReducer(reduceLayers, []);
  const isClosing = hasStatus(layers, 'closing');
  const isTransitioning = isInTransition(layers);

  useEffect(() => {
    if (!isTransitioning) {
      return undefined;
    }
    const timer = isClosing
      ? setTimeout(() => dispatchLayerAction({ type: 'dismiss' }), SHEET_CLOSE_MS)
      : setTimeout(() => dispatchLayerAction({ type: 'remove' }), MODAL_DISMISS_MS);
    return () => clearTimeout(timer);
  }, [isClosing, isTransitioning]);

  return { layers, isTransitioning, dispatchLayerAction };
}
