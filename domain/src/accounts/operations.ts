import { z } from "zod";

import { emptySchema, type OperationContracts } from "../operation";
import { languageSchema } from "../primitives";

export const ACCOUNT_ERROR_CODES = [] as const;

export const accountOperations = {
  createProfile: {
    access: "identity",
    input: z.object({ language: languageSchema }),
    output: emptySchema,
  },
} satisfies OperationContracts;
