import { useEffect, useMemo, useRef, useState } from 'react';
import { OverlayHost } from './OverlayHost';
import { DialogContext, OverlayStateContext, ToastContext } from './overlayContexts';
import { MODAL_DISMISS_MS, useSheetLayers } from './useSheetLayers';

const TOAST_DURATION_MS = 4000;

export function OverlayProvider({ children }) {
  const sheetLayers = useSheetLayers();
  const [dialog, setDialog] = useState(null);
  const [toast, setToast] = useState(null);
  const resolveDialogRef = useRef(null);

  const dialogApi = useMemo(
    () => ({
      confirm: (options) =>
        new Promise((resolve) => {
          // A new dialog cancels the one that it replaces.
          resolveDialogRef.current?.(false);
          resolveDialogRef.current = resolve;
          setDialog(options);
        }),
    }),
    [],
  );

  const toastApi = useMemo(
    () => ({
      showToast: (message) => setToast({ message }),
      showError: (error) => setToast({ error }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function answerDialog(isConfirmed) {
    const resolve = resolveDialogRef.current;
    resolveDialogRef.current = null;
    setDialog(null);
    // The caller may present another modal as soon as the promise resolves.
    setTimeout(() => resolve?.(isConfirmed), MODAL_DISMISS_MS);
  }

  return (
    <DialogContext value={dialogApi}>
      <ToastContext value={toastApi}>
        <OverlayStateContext value={{ ...sheetLayers, dialog, answerDialog, toast }}>
          {children}
          <OverlayHost />
        </OverlayStateContext>
      </ToastContext>
    </DialogContext>
  );
}
