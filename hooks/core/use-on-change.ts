import { useEffect, useEffectEvent, useRef } from "react";

/** Calls `onChange` when `value` replaces another one. An undefined `value` has not loaded, and starts over. */
export function useOnChange(
  value: string | undefined,
  onChange: () => void,
): void {
  const previousValue = useRef(value);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const hasChanged =
      value !== undefined &&
      previousValue.current !== undefined &&
      value !== previousValue.current;
    previousValue.current = value;
    if (hasChanged) handleChange();
  }, [value]);
}
