import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => focusManager.subscribe(listener);
const getIsAppActive = () => focusManager.isFocused();

/** True while the screen is in front and the app is in the foreground. */
export function useIsScreenActive() {
  const isAppActive = useSyncExternalStore(subscribe, getIsAppActive);
  return useIsFocused() && isAppActive;
}
