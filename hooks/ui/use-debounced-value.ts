import { useEffect, useState } from "react";

const DEBOUNCE_DELAY_MS = 250;

/** Returns `value` once it has stopped changing, so that typing sends one request. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeout = setTimeout(
      () => setDebouncedValue(value),
      DEBOUNCE_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [value]);
  return debouncedValue;
}
