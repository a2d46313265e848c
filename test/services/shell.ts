import type { CoreServices } from "@/services/core/types";
import type { ShellServices } from "@/services/shell/types";

export function createTestShellServices(_core: CoreServices): ShellServices {
  return {};
}
