import { z } from "zod";

/** `cellRevisions/{cellId}`. `revision` is random, so that it shows a change of prices but not its time. */
export const cellRevisionSchema = z.object({ revision: z.string() });
export type CellRevision = z.infer<typeof cellRevisionSchema>;
