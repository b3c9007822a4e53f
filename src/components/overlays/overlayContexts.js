import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);
export const ToastContext = createContext(null);
/** The sheet layers, the dialog and the toast that are currently requested. */
export const OverlayStateContext = createContext(null);
/** The props of the enclosing sheet, or null outside a sheet. */
export const SheetContext = createContext(null);

export function useDialog() {
  return useContext(DialogContext);
}

export function useToast() {
  return useContext(ToastContext);
}
