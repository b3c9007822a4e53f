import { useRef, useState } from 'react';

/** Wraps `onPress` so that presses are ignored while the promise that it returned is pending. */
export function useAsyncPress(onPress) {
  const [isPending, setIsPending] = useState(false);
  // A second press can arrive before the state update renders.
  const isPendingRef = useRef(false);

  async function handlePress() {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress?.();
    if (typeof result?.then !== 'function') {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, handlePress };
}
