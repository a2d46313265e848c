import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { LocalDate } from "@notinha/domain/primitives";
import { focusManager } from "@tanstack/react-query";
import { milliseconds } from "date-fns";
import { useSyncExternalStore } from "react";

import { useServices } from "@/services/services-context";

const CLOCK_CHECK_INTERVAL_MS = milliseconds({ seconds: 30 });

function subscribeToClock(checkClock: () => void): () => void {
  const timer = setInterval(checkClock, CLOCK_CHECK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(checkClock);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** The date from which price ages are counted. It changes at midnight in Brasília. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () =>
    getBrasiliaDate(clock.getTime()),
  );
}
