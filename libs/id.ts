import { getRandomBytes } from "expo-crypto";
import { v4 as createUuid } from "uuid";

export function generateId(): string {
  return createUuid({ random: getRandomBytes(16) });
}
