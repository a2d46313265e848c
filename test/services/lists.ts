import type { CoreServices } from "@/services/core/types";
import type { ListServices } from "@/services/lists/types";

export function createTestListServices(_core: CoreServices): ListServices {
  return { shareText: jest.fn(async () => undefined) };
}
