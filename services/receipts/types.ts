import type { LocalDate } from "@notinha/domain/primitives";
import type { ImageDimensions } from "@notinha/domain/receipts/image-checks";
import type { CropRegion } from "@notinha/domain/receipts/scan/photo-size";
import type { ComponentType, Ref } from "react";

/** `denied` means that the system will not ask again, so only Settings can change it. */
export type CameraPermission = "undetermined" | "granted" | "denied";

export type ReceiptCameraHandle = {
  /** Returns the URI of a temporary JPEG file. */
  takePhoto: () => Promise<string>;
};

export type ReceiptCameraProps = {
  ref: Ref<ReceiptCameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
  onQrCodeScanned: (payload: string) => void;
};

export type BarcodeCameraProps = {
  isTorchOn: boolean;
  onError: () => void;
  onBarcodeScanned: (barcode: string) => void;
};

/** Both views fill their parent and draw no controls. */
export type Camera = {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  ReceiptView: ComponentType<ReceiptCameraProps>;
  BarcodeView: ComponentType<BarcodeCameraProps>;
};

export type Gallery = {
  /** Returns the URIs of the unmodified files, or none when the user cancels. */
  pickPhotos: (maxCount: number) => Promise<string[]>;
};

export type JpegOptions = {
  /** Receives the size after EXIF orientation is applied. */
  getOutputSize: (size: ImageDimensions) => ImageDimensions;
  /** Receives the output size, and returns the part of it to keep. */
  getCropRegion?: (size: ImageDimensions) => CropRegion;
  /** From 0 to 1. */
  quality: number;
};

export type ImageProcessor = {
  openFile: (uri: string) => Promise<Pick<Blob, "size" | "arrayBuffer">>;
  /** Writes an upright temporary JPEG without metadata, and returns its URI. */
  convertToJpeg: (uri: string, options: JpegOptions) => Promise<string>;
  /** Deletes a file made by the camera, the gallery or `convertToJpeg`. Never throws. */
  deleteTemporaryFile: (uri: string) => void;
};

/** The signed-in user's receipt images. Every failure is an `AppError`. */
export type MediaStore = {
  /** Returns the `imagePath`, which is the same for the same content. */
  put: (localUri: string, receiptId: string) => Promise<string>;
  delete: (imagePath: string) => Promise<void>;
  /** Returns a local URI. */
  getThumbnail: (imagePath: string) => Promise<string>;
  /** Returns a local URI. */
  getImage: (imagePath: string) => Promise<string>;
  /** Deletes the phone's copies only. */
  deleteDownloads: (imagePath: string) => void;
};

export type CalendarProps = {
  date: LocalDate;
  maximumDate: LocalDate;
  language: string;
  accentColor: string;
  accessibilityLabel: string;
  onDateChange: (date: LocalDate) => void;
};

export type ScanServices = {
  camera: Camera;
  gallery: Gallery;
  imageProcessor: ImageProcessor;
  mediaStore: MediaStore;
  Calendar: ComponentType<CalendarProps>;
};
