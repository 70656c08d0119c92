import { useEffect } from "react";
import type {
  CameraPort,
  CameraPreviewProps,
} from "../../src/core/device/camera";
import { imaging } from "../imaging/imaging-client";
import { useWorld } from "../world/world";

function Preview({ onReady }: CameraPreviewProps) {
  useEffect(() => {
    onReady({
      capabilities: {
        sensorPixels: 12e6,
        manualFocus: false,
        exposureBias: null,
        whiteBalance: null,
      },
      focusAt: async () => {},
      takePhoto: async (values) => ({
        jpeg: await imaging().paint({ seed: 1, width: 4032 }),
        width: 4032,
        height: 3024,
        values,
      }),
    });
  }, [onReady]);
  return null;
}

export const previewCamera: CameraPort = {
  requestPermission: async () => useWorld.getState().cameraAllowed,
  openSystemSettings: () => void useWorld.setState({ cameraAllowed: true }),
  Preview,
};
