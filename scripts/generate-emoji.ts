import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { icons } from "@iconify-json/fluent-emoji-flat";
import { mapValues } from "es-toolkit";

import { KINDS_BY_EMOJI } from "../libs/pictures/emoji-kinds";

const OUTPUT_PATH = join(__dirname, "../libs/pictures/emoji.generated.json");

const elementsByEmoji = mapValues(KINDS_BY_EMOJI, (_kinds, emoji) => {
  const icon = icons.icons[emoji];
  if (!icon) throw new Error(`Fluent Emoji has no icon named ${emoji}`);
  return icon.body;
});
writeFileSync(OUTPUT_PATH, JSON.stringify(elementsByEmoji));
