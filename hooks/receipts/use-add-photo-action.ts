import {
  MAX_RECEIPT_IMAGE_COUNT,
  type Receipt,
} from "@notinha/domain/receipts/receipt";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

/** Returns the button that opens the camera for more of `receipt`, unless it can take no more photos. */
export function useAddPhotoAction(
  receipt: Receipt,
): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation("scan");
  const router = useRouter();
  if (receipt.imagePaths.length >= MAX_RECEIPT_IMAGE_COUNT) return undefined;
  return {
    label: t("addPhoto"),
    onPress: () => router.push(`/add-photo?receiptId=${receipt.id}`),
  };
}
