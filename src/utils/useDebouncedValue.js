import { useEffect, useState } from 'react';

const DELAY_MS = 200;

export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);

  return debouncedValue;
}
