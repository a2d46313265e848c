import type { ListSubject } from "@notinha/domain/lists/list-item";
import type { ReactNode } from "react";

import { ProductIcon } from "@/components/ui/product-icon";
import type { TileSize } from "@/libs/theme/tokens";

/** Free text was not understood, or was kept as text, so it has no picture. */
function getPictureName(subject: ListSubject): string | undefined {
  if (subject.type === "freeText") return undefined;
  return subject.type === "product" ? subject.name : subject.kind;
}

export function SubjectIcon({
  subject,
  size,
}: {
  subject: ListSubject;
  size?: TileSize;
}): ReactNode {
  return (
    <ProductIcon
      name={getPictureName(subject)}
      category={subject.category}
      size={size}
    />
  );
}
