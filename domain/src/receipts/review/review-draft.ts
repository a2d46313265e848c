import { z } from "zod";

import { coordinatesSchema } from "../../geography/area";
import { localDateSchema } from "../../primitives";
import type { ProductSummary } from "../../products/product";
import { reviewedLineSchema } from "../operations";
import {
  getPrivateReason,
  isBlockingReason,
  type PrivateReason,
  privateReasonSchema,
} from "../private-reason";
import {
  type Receipt,
  type ReceiptDetail,
  receiptLineSchema,
} from "../receipt";
import { applyLineValues, hasDoubtfulAmounts } from "../reviewed-lines";
import { storeMatchSchema } from "../../stores/store";

const draftLineSchema = z.object({
  ...reviewedLineSchema.shape,
  ...receiptLineSchema.pick({
    rawText: true,
    category: true,
    candidates: true,
  }).shape,
  /** The amounts were read with low confidence, or may be those of a case. */
  isDoubtful: z.boolean(),
  /** Undefined until `applyPrivateDefaults` has seen the line's current values. */
  privateReason: privateReasonSchema.nullable().optional(),
});
export type DraftLine = z.infer<typeof draftLineSchema>;

const storeSelectionSchema = z.object({
  store: storeMatchSchema,
  /** The location that the user confirmed on the map. */
  pin: coordinatesSchema.nullable(),
  /** True when the user typed the name or address of a known store. */
  isCorrected: z.boolean().optional(),
});
export type StoreSelection = z.infer<typeof storeSelectionSchema>;

/** A ready receipt as the user has edited it so far. */
export const reviewDraftSchema = z.object({
  storeSelection: storeSelectionSchema.nullable(),
  purchasedAt: localDateSchema.nullable(),
  /** The whole-receipt switch. Turning it off and on again keeps the lines' own switches. */
  isShared: z.boolean(),
  lines: z.array(draftLineSchema),
});
export type ReviewDraft = z.infer<typeof reviewDraftSchema>;

export type ProductChoice = Pick<
  DraftLine,
  "productId" | "productName" | "category"
>;
export type LineValues = ProductChoice &
  Pick<DraftLine, "qty" | "unit" | "unitPriceCents">;

/** A blocked line keeps its switch on, so that correcting it shares it. */
function startsSwitchedOn(privateReason: PrivateReason | null = null): boolean {
  return privateReason === null || isBlockingReason(privateReason);
}

/** Switches off each new or changed line that starts private. The user's later choice for the line stands. */
export function applyPrivateDefaults(
  draft: ReviewDraft,
  detail: ReceiptDetail,
): ReviewDraft {
  const lines = draft.lines.map((line) => {
    if (line.privateReason !== undefined) return line;
    const readLine = detail.lines.find(({ id }) => id === line.id);
    const privateReason = getPrivateReason(
      applyLineValues(line, readLine),
      detail.businessType,
    );
    const shared = line.shared && startsSwitchedOn(privateReason);
    return { ...line, privateReason, shared };
  });
  return { ...draft, lines };
}

export function createReviewDraft(
  receipt: Receipt,
  detail: ReceiptDetail,
  defaultShare: boolean,
): ReviewDraft {
  const draft = {
    storeSelection: receipt.store && { store: receipt.store, pin: null },
    purchasedAt: receipt.purchasedAt,
    isShared: defaultShare,
    lines: detail.lines.map((line) =>
      draftLineSchema.parse({
        ...line,
        shared: startsSwitchedOn(line.privateReason),
        amountsConfirmed: false,
        isDoubtful: hasDoubtfulAmounts(line),
      }),
    ),
  };
  return applyPrivateDefaults(draft, detail);
}

export function createProductChoice({
  id,
  canonicalName,
  category,
}: Pick<ProductSummary, "id" | "canonicalName" | "category">): ProductChoice {
  return { productId: id, productName: canonicalName, category };
}

export function needsAmountCheck(line: DraftLine): boolean {
  return line.isDoubtful && !line.amountsConfirmed;
}

export function canShareLine({ privateReason = null }: DraftLine): boolean {
  return !isBlockingReason(privateReason);
}

/** A line that stays private needs no answer, unless its product would make it legible. */
export function hasOpenQuestion(line: DraftLine): boolean {
  if (line.privateReason === "illegible") return line.candidates.length > 0;
  if (line.privateReason && !(line.shared && canShareLine(line))) return false;
  return needsAmountCheck(line) || line.candidates.length > 0;
}

/** A doubtful line stays private until its amounts are confirmed, whatever the switches say. */
export function isLineShared(draft: ReviewDraft, line: DraftLine): boolean {
  return draft.isShared && isSwitchedOn(line) && !needsAmountCheck(line);
}

/** The position of the whole-receipt switch, which is off while every line is. */
export function isReceiptShared(draft: ReviewDraft): boolean {
  return draft.isShared && draft.lines.some(isSwitchedOn);
}

function isSwitchedOn(line: DraftLine): boolean {
  return line.shared && canShareLine(line);
}

/** A line that may be sensitive is shared only by its own switch. */
function followsReceiptSwitch({ privateReason }: DraftLine): boolean {
  return !privateReason || privateReason === "notGrocer";
}

function updateLine(
  draft: ReviewDraft,
  lineId: string,
  changes: Partial<DraftLine>,
): ReviewDraft {
  const lines = draft.lines.map((line) =>
    line.id === lineId ? { ...line, ...changes } : line,
  );
  return { ...draft, lines };
}

export function setReceiptShared(
  draft: ReviewDraft,
  isShared: boolean,
): ReviewDraft {
  const lines = draft.lines.some(isSwitchedOn)
    ? draft.lines
    : draft.lines.map((line) =>
        followsReceiptSwitch(line) ? { ...line, shared: true } : line,
      );
  return { ...draft, isShared, lines };
}

/** On a receipt that is switched off, sharing a line shares that line alone. */
export function setLineShared(
  draft: ReviewDraft,
  lineId: string,
  shared: boolean,
): ReviewDraft {
  const lines = draft.lines.map((line) => ({
    ...line,
    shared: line.id === lineId ? shared : draft.isShared && line.shared,
  }));
  return { ...draft, isShared: lines.some((line) => line.shared), lines };
}

export function confirmAmounts(
  draft: ReviewDraft,
  lineId: string,
): ReviewDraft {
  return updateLine(draft, lineId, { amountsConfirmed: true });
}

export function chooseProduct(
  draft: ReviewDraft,
  lineId: string,
  product: ProductChoice,
): ReviewDraft {
  return updateLine(draft, lineId, {
    ...product,
    candidates: [],
    privateReason: undefined,
  });
}

/** Answers the line's questions. A `lineId` that the draft lacks adds a line. */
export function saveLine(
  draft: ReviewDraft,
  lineId: string,
  values: LineValues,
): ReviewDraft {
  const changes = {
    ...values,
    candidates: [],
    amountsConfirmed: true,
    privateReason: undefined,
  };
  if (draft.lines.some(({ id }) => id === lineId))
    return updateLine(draft, lineId, changes);
  return insertLine(draft, draft.lines.length, {
    ...changes,
    id: lineId,
    rawText: "",
    shared: true,
    isDoubtful: false,
  });
}

export function insertLine(
  draft: ReviewDraft,
  index: number,
  line: DraftLine,
): ReviewDraft {
  const { lines } = removeLine(draft, line.id);
  return {
    ...draft,
    lines: [...lines.slice(0, index), line, ...lines.slice(index)],
  };
}

export function removeLine(draft: ReviewDraft, lineId: string): ReviewDraft {
  return { ...draft, lines: draft.lines.filter(({ id }) => id !== lineId) };
}
