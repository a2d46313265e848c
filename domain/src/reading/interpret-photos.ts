import { windowed } from "es-toolkit";

import type { QrFields } from "../fiscal/qr-payload";
import type { LocalDate } from "../primitives";
import { type Interpretation, interpretRows } from "./interpret-rows";
import { joinPhotos, listJoinPoints } from "./merge-photos";
import type { TextRow } from "./text-row";

/**
 * Interprets the rows of overlapping photos, given from top to bottom, as one receipt. Items that
 * really repeat can make an overlap ambiguous, and then the total decides.
 */
export function interpretPhotos(
  photos: TextRow[][],
  qrFields: QrFields | null,
  today: LocalDate,
): Interpretation {
  const photoRows = photos
    .map((rows) => rows.filter((row) => row.text !== ""))
    .filter((rows) => rows.length > 0);
  const joinPointOptions = windowed(photoRows, 2).map(
    ([upperRows = [], lowerRows = []]) => listJoinPoints(upperRows, lowerRows),
  );
  const likelyJoinPoints = joinPointOptions.flatMap((joinPoints) =>
    joinPoints.slice(0, 1),
  );
  const likelyInterpretation = interpretRows(
    joinPhotos(photoRows, likelyJoinPoints),
    qrFields,
    today,
  );
  if (likelyInterpretation.isReconciled) return likelyInterpretation;

  for (const [index, joinPoints] of joinPointOptions.entries()) {
    for (const joinPoint of joinPoints.slice(1)) {
      const interpretation = interpretRows(
        joinPhotos(photoRows, likelyJoinPoints.with(index, joinPoint)),
        qrFields,
        today,
      );
      if (interpretation.isReconciled) return interpretation;
    }
  }
  return likelyInterpretation;
}
