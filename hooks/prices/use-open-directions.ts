import type { StoreSummary } from "@notinha/domain/stores/store";

import { useServices } from "@/services/services-context";

import { useErrorToast } from "../ui/use-error-message";

export function useOpenDirections(): (store: StoreSummary) => void {
  const { openDirections } = useServices();
  const showError = useErrorToast();
  return (store) => void openDirections(store).catch(showError);
}
