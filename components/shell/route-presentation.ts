import { Platform, type ScaledSize } from "react-native";

import type { Presentation } from "@/services/shell/types";

const REFERENCE_SCREEN_HEIGHT = 844;

/** Each short sheet's height as a ratio of `REFERENCE_SCREEN_HEIGHT`. Other sheets have the full height. */
const SHEET_HEIGHT_RATIOS: Record<string, number> = {
  "(sheets)/radius": 0.54,
  "(sheets)/report-price": 0.8,
  "(sheets)/report-name": 0.8,
  "(sheets)/receipt-date": 0.8,
  "(sheets)/list-members": 0.75,
  "(sheets)/add-to-list": 0.85,
  "(sheets)/language": 0.45,
  "(sheets)/appearance": 0.45,
};

/** Android lifts a short sheet for the keyboard, and the sheet's footer would rise a second time. */
const SHORT_SHEETS_WITH_FIELDS = ["(sheets)/add-to-list"];

export function getPresentation(
  routeName: string,
  { height, fontScale }: ScaledSize,
): Presentation {
  if (!routeName.startsWith("(sheets)/"))
    return { type: routeName === "paywall" ? "modal" : "card" };
  if (Platform.OS === "android" && SHORT_SHEETS_WITH_FIELDS.includes(routeName))
    return { type: "sheet", heightRatio: 1 };
  const referenceRatio = SHEET_HEIGHT_RATIOS[routeName];
  // The same content needs more of a smaller screen, and more with larger text.
  const scale = (REFERENCE_SCREEN_HEIGHT / height) * Math.max(1, fontScale);
  return {
    type: "sheet",
    heightRatio: referenceRatio ? Math.min(1, referenceRatio * scale) : 1,
  };
}
