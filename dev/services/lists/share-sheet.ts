import { createDevAtom } from "../../dev-store";

/** What the app last handed to the share sheet, which the browser lacks. The dev panel shows it. */
export const sharedTextAtom = createDevAtom<string | null>("sharedText", null);
