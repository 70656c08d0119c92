import CameraOff from "lucide-react-native/icons/camera-off";
import { Button } from "../../../components/button";
import { Notice } from "../../../components/notice";
import { useDevice } from "../../../core/device-context";
import type { Camera } from "./use-camera";

/** Why there is no live preview. */
export function CameraNotice({ camera }: { readonly camera: Camera }) {
  const device = useDevice();
  if (camera.status === "denied") {
    return (
      <Notice
        icon={CameraOff}
        title="Camera access is off"
        message="Give Macule permission to use the camera in the system settings, then come back."
      >
        <Button
          label="Open settings"
          look="filled"
          onPress={() => device.camera.openSystemSettings()}
        />
      </Notice>
    );
  }
  if (camera.status !== "failed") return null;
  return (
    <Notice
      icon={CameraOff}
      title="The camera isn't responding"
      message="Your shots are kept. Close any other app that uses the camera."
    >
      <Button label="Try again" look="filled" onPress={camera.retry} />
    </Notice>
  );
}
