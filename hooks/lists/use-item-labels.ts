import { getItemAmount } from "@notinha/domain/lists/item-amount";
import { isCountedKind } from "@notinha/domain/lists/item-kind";
import type { ItemContent } from "@notinha/domain/lists/list-item";
import { getSubjectTitle } from "@notinha/domain/lists/list-text";

import { useFormat } from "../ui/use-format";
import { useSubjectName } from "./use-subject-name";

type ItemLabels = {
  name: string;
  amount: string;
  /** The two together: "Arroz Branco · 5 kg", "2 × Leite Integral 1 L". */
  summary: string;
};

/** One pack shows its size as the amount, and several show it in the name. */
export function useItemLabels(): (
  item: Pick<ItemContent, "subject" | "qty">,
) => ItemLabels {
  const { formatNumber, formatPackSize } = useFormat();
  const getSubjectName = useSubjectName();

  return ({ subject, qty }) => {
    const isKind = subject.type === "anyBrand";
    const size = isKind ? subject.size : null;
    const isPieceCount = isKind && !size && isCountedKind(subject);
    if (subject.unit !== "un" || isPieceCount || (size && qty === 1)) {
      const name = getSubjectTitle(subject);
      const amount = formatPackSize(
        getItemAmount({ size, unit: subject.unit }, qty),
      );
      return { name, amount, summary: `${name} · ${amount}` };
    }
    const name = getSubjectName(subject);
    const amount = formatNumber(qty);
    return { name, amount, summary: qty === 1 ? name : `${amount} × ${name}` };
  };
}
