import type { Word } from "./read-words";
import { TYPICAL_VARIANTS } from "./vocabulary/kinds";
import { getPhraseKey, type Kind } from "./vocabulary/lexicon";

const MIN_TRUNCATED_VARIANT_LENGTH = 3;

function abbreviatesVariant(text: string, variant: string): boolean {
  if (text.length >= MIN_TRUNCATED_VARIANT_LENGTH)
    return getPhraseKey(variant).startsWith(text);
  const initials = variant
    .split(" ")
    .map((word) => getPhraseKey(word).charAt(0));
  return initials.length > 1 && initials.join("") === text;
}

/** Returns the kind's typical variant that `word` names: "CAR" could be anything, but after "FEIJAO" it is "Carioca". */
export function findTypicalVariant(
  { text, role, meaning }: Word,
  kind: Kind,
): string | undefined {
  if (role === "brand" || role === "kind") return undefined;
  return TYPICAL_VARIANTS.get(kind.label)?.find((variant) =>
    role === "variant"
      ? variant === meaning
      : abbreviatesVariant(text, variant),
  );
}
