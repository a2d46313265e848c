import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { ArchiveFile, PrivacyServices } from "./types";

function createArchiveFile(fileName: string): ArchiveFile {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  return {
    append: (bytes) => file.write(bytes, { append: true }),
    share: () =>
      shareAsync(file.uri, {
        mimeType: "application/zip",
        UTI: "public.zip-archive",
      }),
    delete() {
      if (file.exists) file.delete();
    },
  };
}

export function createPrivacyServices(): PrivacyServices {
  return { createArchiveFile };
}
