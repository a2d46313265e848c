type ImageSize = "full" | "thumbnail";

export function getReceiptDirectory(userId: string, receiptId: string): string {
  return `${userId}/${receiptId}`;
}

/** An image path names a directory that holds each size of one photo. */
export function getImagePath(
  userId: string,
  receiptId: string,
  imageId: string,
): string {
  return `${getReceiptDirectory(userId, receiptId)}/${imageId}`;
}

export function getImageFilePath(imagePath: string, size: ImageSize): string {
  return `${imagePath}/${size}.webp`;
}
