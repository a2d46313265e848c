import type { ReactNode } from "react";

import type { ActionMenuProps } from "@/services/controls/types";
import { useServices } from "@/services/services-context";

export type { MenuAction } from "@/services/controls/types";

/** A short list of actions at the bottom of the screen. Keep it mounted, and toggle `isVisible`. */
export function ActionMenu(props: ActionMenuProps): ReactNode {
  const { controls } = useServices();
  return <controls.ActionMenu {...props} />;
}
