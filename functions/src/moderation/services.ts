export type ModerationServices = object;

export function createModerationServices(): ModerationServices {
  return {};
}
