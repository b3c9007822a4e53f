import { useContext } from 'react';
import { Dialog } from './Dialog';
import { OverlayStateContext } from './overlayContexts';
import { Toast } from './Toast';

/**
 * Renders the dialog and the toast if this host is the topmost one. There is a host at the root,
 * without `sheetId`, and one in each sheet, because a native modal covers everything outside it.
 */
export function OverlayHost({ sheetId }) {
  const { layers, isTransitioning, dialog, answerDialog, toast } = useContext(OverlayStateContext);
  const topLayer = layers.filter((layer) => layer.status === 'open').pop();
  if (topLayer?.sheetId !== sheetId) {
    return null;
  }
  return (
    <>
      {toast && <Toast {...toast} />}
      {dialog && !isTransitioning && <Dialog {...dialog} onAnswer={answerDialog} />}
    </>
  );
}
