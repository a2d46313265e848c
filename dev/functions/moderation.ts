import type { ModerationServices } from "@notinha/functions/moderation/services";

import type { StandInOptions } from "./stand-in-options";

export function createModerationStandIns(
  _options: StandInOptions,
): ModerationServices {
  return {};
}
