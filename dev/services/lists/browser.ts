import { toast } from "sonner-native";

import type { CoreServices } from "@/services/core/types";
import type { ListServices } from "@/services/lists/types";

import { devStore } from "../../switches";
import { sharedTextAtom } from "./share-sheet";

export function createBrowserListServices(_core: CoreServices): ListServices {
  return {
    async shareText(text) {
      devStore.set(sharedTextAtom, text);
      toast("Share sheet (also in the dev panel)", { description: text });
    },
  };
}
