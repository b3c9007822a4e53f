import { MINUTE_MS } from '@rebond/functions/domain/time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The current time, refreshed every `intervalMs` and when the app returns to the foreground. */
export function useCurrentTime(intervalMs = MINUTE_MS) {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const refreshTime = () => setCurrentTime(Date.now());
    const intervalId = setInterval(refreshTime, intervalMs);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [intervalMs]);

  return currentTime;
}
