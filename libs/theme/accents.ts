import type { ColorScheme } from "./palette";

/** `solid` carries white text. `light` and `dark` colour a glyph on its own tint. */
const ACCENTS = {
  green: { solid: "#237F3A", light: "#2F8F35", dark: "#6FD675" },
  teal: { solid: "#0B7B8A", light: "#0B8A9B", dark: "#4FD0E0" },
  blue: { solid: "#1A6FC4", light: "#1A6FC4", dark: "#6DB3F8" },
  indigo: { solid: "#5F47D6", light: "#5F47D6", dark: "#A99BFA" },
  purple: { solid: "#862E9C", light: "#9146C4", dark: "#D19BF2" },
  pink: { solid: "#C2255C", light: "#D0336F", dark: "#F78FB3" },
  red: { solid: "#C92A2A", light: "#CF3A32", dark: "#FF8A80" },
  orange: { solid: "#CC420C", light: "#D4590B", dark: "#FFA45C" },
  amber: { solid: "#9C6500", light: "#AD7410", dark: "#F2C14E" },
  brown: { solid: "#8A5A3C", light: "#8A5A3C", dark: "#DBA67F" },
  gray: { solid: "#6E6E73", light: "#6E6E73", dark: "#AEAEB2" },
};
export type AccentName = keyof typeof ACCENTS;

const AVATAR_ACCENTS: AccentName[] = [
  "green",
  "teal",
  "blue",
  "indigo",
  "purple",
  "pink",
  "red",
  "orange",
  "amber",
];
const TINT_ALPHA_HEX = "26";

type Accent = { solid: string; glyph: string; tint: string };

export function getAccent(name: AccentName, colorScheme: ColorScheme): Accent {
  const glyph = ACCENTS[name][colorScheme];
  return { solid: ACCENTS[name].solid, glyph, tint: glyph + TINT_ALPHA_HEX };
}

/** The same `key` gives the same accent on every device. */
export function selectAvatarAccent(key: string): AccentName {
  const hash = [...key].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 65_521,
    0,
  );
  return AVATAR_ACCENTS[hash % AVATAR_ACCENTS.length] ?? "green";
}
