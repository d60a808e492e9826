import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

export const useDebouncedValue = (value) => {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);
  return debouncedValue;
};
