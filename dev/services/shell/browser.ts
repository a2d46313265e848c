import type { CoreServices } from "@/services/core/types";
import type { ShellServices } from "@/services/shell/types";

export function createBrowserShellServices(_core: CoreServices): ShellServices {
  return {};
}
