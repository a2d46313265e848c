import type { ListServices } from "@/services/lists/types";

export function createTestListServices(): ListServices {
  return { shareText: jest.fn(async () => undefined) };
}
