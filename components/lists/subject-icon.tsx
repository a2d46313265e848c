import type { ListSubject } from "@notinha/domain/lists/list-item";
import type { ReactNode } from "react";

import { ProductIcon } from "@/components/ui/product-icon";
import type { TileSize } from "@/libs/theme/tokens";

export function SubjectIcon({
  subject,
  size,
}: {
  subject: ListSubject;
  size?: TileSize;
}): ReactNode {
  return <ProductIcon category={subject.category} size={size} />;
}
