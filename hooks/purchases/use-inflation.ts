import {
  measureInflation,
  type PersonalInflation,
} from "@notinha/domain/purchases/personal-inflation";
import { useMemo } from "react";

import { useToday } from "../core/use-today";
import { usePurchaseHistory } from "./use-purchases";

export function useInflation(): PersonalInflation | null {
  const { products } = usePurchaseHistory();
  const today = useToday();
  return useMemo(() => measureInflation(products, today), [products, today]);
}
