export type PremiumServices = object;

export function createPremiumServices(): PremiumServices {
  return {};
}
