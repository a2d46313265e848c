import { z } from "zod";

export const businessTypeSchema = z.enum([
  "grocery",
  "pharmacy",
  "foodService",
  "fuel",
  "other",
]);
export type BusinessType = z.infer<typeof businessTypeSchema>;
