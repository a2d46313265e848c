import { Share } from "react-native";

import type { CoreServices } from "../core/types";
import type { ListServices } from "./types";

export function createListServices(_core: CoreServices): ListServices {
  return {
    async shareText(message) {
      await Share.share({ message });
    },
  };
}
