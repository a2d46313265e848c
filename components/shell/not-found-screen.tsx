import type { ReactNode } from "react";

import { NotFoundState } from "../ui/error-state";
import { Screen } from "../ui/screen";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <NotFoundState />
    </Screen>
  );
}
