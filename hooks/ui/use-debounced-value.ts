import { useEffect, useState } from "react";

const TYPING_PAUSE_MS = 250;

/** Returns `value` once it has stopped changing, so that typing sends one request. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timeout);
  }, [value]);
  return debouncedValue;
}
