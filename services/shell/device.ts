import type { CoreServices } from "../core/types";
import type { ShellServices } from "./types";

export function createShellServices(_core: CoreServices): ShellServices {
  return {};
}
