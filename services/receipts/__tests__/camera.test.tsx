import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera, type PermissionResponse } from "expo-camera";
import { createRef } from "react";

import { deviceCamera } from "../camera";
import type { ReceiptCameraHandle, ReceiptCameraProps } from "../types";

jest.mock("expo-camera", () => {
  const { createElement, useImperativeHandle } = jest.requireActual("react");
  function CameraView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({ uri: "file:///cache/photo.jpg" }),
    }));
    return createElement("CameraView", { testID: "camera", ...props });
  }
  return { Camera: { getCameraPermissionsAsync: jest.fn() }, CameraView };
});

function renderReceiptView() {
  const props = {
    ref: createRef<ReceiptCameraHandle>(),
    isTorchOn: false,
    onReady: jest.fn(),
    onError: jest.fn(),
    onQrCodeScanned: jest.fn(),
  } satisfies ReceiptCameraProps;
  render(<deviceCamera.ReceiptView {...props} />);
  return props;
}

test.each([
  [true, true, "granted"],
  [false, true, "undetermined"],
  [false, false, "denied"],
])(
  "granted %s and canAskAgain %s is %s",
  async (granted, canAskAgain, expected) => {
    jest
      .mocked(Camera.getCameraPermissionsAsync)
      .mockResolvedValue({ granted, canAskAgain } as PermissionResponse);

    expect(await deviceCamera.getPermission()).toBe(expected);
  },
);

test("takePhoto returns the URI of the picture", async () => {
  const { ref } = renderReceiptView();

  expect(await ref.current?.takePhoto()).toBe("file:///cache/photo.jpg");
});

test("the receipt view reports the payload of a QR code", () => {
  const { onQrCodeScanned } = renderReceiptView();

  fireEvent(screen.getByTestId("camera"), "barcodeScanned", { data: "nfce" });

  expect(onQrCodeScanned).toHaveBeenCalledWith("nfce");
});

test("a camera that fails to mount calls onError", () => {
  const { onError } = renderReceiptView();

  fireEvent(screen.getByTestId("camera"), "mountError");

  expect(onError).toHaveBeenCalled();
});

test("the barcode view scans only product barcodes", () => {
  render(
    <deviceCamera.BarcodeView
      isTorchOn={false}
      onError={jest.fn()}
      onBarcodeScanned={jest.fn()}
    />,
  );

  expect(screen.getByTestId("camera")).toHaveProp("barcodeScannerSettings", {
    barcodeTypes: ["ean13", "ean8", "upc_a"],
  });
});
