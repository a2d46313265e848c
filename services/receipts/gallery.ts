import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

import type { Gallery } from "./types";

/** The system's photo picker, which needs no permission. */
export const deviceGallery: Gallery = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      // Without re-encoding, the image checks see the file's own format and size.
      quality: 1,
      preferredAssetRepresentationMode:
        UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return assets?.map(({ uri }) => uri) ?? [];
  },
};
