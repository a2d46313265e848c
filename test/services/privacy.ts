import type { PrivacyServices } from "@/services/privacy/types";

export function createTestPrivacyServices(): PrivacyServices {
  return {
    createArchiveFile: () => ({
      append: jest.fn(),
      share: jest.fn(),
      delete: jest.fn(),
    }),
  };
}
