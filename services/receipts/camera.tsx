import {
  type BarcodeSettings,
  Camera as ExpoCamera,
  CameraView,
  type PermissionResponse,
} from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type {
  BarcodeCameraProps,
  Camera,
  CameraPermission,
  ReceiptCameraProps,
} from "./types";

const QR_CODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };
const PRODUCT_BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ["ean13", "ean8", "upc_a"],
};
const PHOTO_QUALITY = 0.9;

function convertPermission({
  granted,
  canAskAgain,
}: PermissionResponse): CameraPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

function ReceiptView({
  ref,
  isTorchOn,
  onReady,
  onError,
  onQrCodeScanned,
}: ReceiptCameraProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error("CameraView is not mounted");
      const picture = await cameraRef.current.takePictureAsync({
        quality: PHOTO_QUALITY,
      });
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={QR_CODE_SETTINGS}
      onCameraReady={onReady}
      onMountError={onError}
      onBarcodeScanned={({ data }) => onQrCodeScanned(data)}
    />
  );
}

function BarcodeView({
  isTorchOn,
  onError,
  onBarcodeScanned,
}: BarcodeCameraProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={PRODUCT_BARCODE_SETTINGS}
      onMountError={onError}
      onBarcodeScanned={({ data }) => onBarcodeScanned(data)}
    />
  );
}

export const deviceCamera: Camera = {
  getPermission: async () =>
    convertPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await ExpoCamera.requestCameraPermissionsAsync()),
  ReceiptView,
  BarcodeView,
};
