export type AccountServices = object;

export function createAccountServices(): AccountServices {
  return {};
}
