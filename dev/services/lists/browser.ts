import { toast } from "sonner-native";

import type { ListServices } from "@/services/lists/types";

import { devStore } from "../../dev-store";
import { sharedTextAtom } from "./share-sheet";

export function createBrowserListServices(): ListServices {
  return {
    async shareText(text) {
      devStore.set(sharedTextAtom, text);
      toast("Share sheet (also in the dev panel)", { description: text });
    },
  };
}
