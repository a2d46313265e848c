import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { LocalDate } from "@notinha/domain/primitives";
import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { useServices } from "@/services/services-context";

/** The date from which price ages are counted. It is read again when the app returns to the foreground. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(focusManager.subscribe, () =>
    getBrasiliaDate(clock.getTime()),
  );
}
