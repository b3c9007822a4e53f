import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/ServicesProvider';

/** Tells react-query when the phone is online and when the app returns to the foreground. */
export function useQueryManagers() {
  const { network } = useServices();

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
    focusManager.setEventListener((setFocused) => {
      const subscription = AppState.addEventListener('change', (state) =>
        setFocused(state === 'active'),
      );
      return () => subscription.remove();
    });
    // The manager stops listening when it has no subscriber, as on the sign-in screen.
    return onlineManager.subscribe(() => {});
  }, [network]);
}
