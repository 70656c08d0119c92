import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect } from "react";
import { StatusBar } from "react-native";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { Button } from "./components/button";
import { CrashGuard } from "./components/crash-guard";
import { Ground } from "./components/ground";
import { Notice } from "./components/notice";
import { OverlayHost } from "./components/overlay/overlay-host";
import { DeviceProvider } from "./core/device-context";
import type { Device } from "./core/device/device";
import { DisclaimerGate } from "./features/launch/components/disclaimer-gate";
import { LibraryGate } from "./features/launch/components/library-gate";
import { LockGate } from "./features/lock/components/lock-gate";
import { Navigator } from "./navigation/navigator";
import { followMotionSetting } from "./theme/motion";

function crashNotice(restart: () => void) {
  return (
    <Ground>
      <Notice
        icon={CircleAlert}
        title="Macule stopped working"
        message="Everything that you saved is still in the library."
      >
        <Button label="Start again" look="filled" onPress={restart} />
      </Notice>
    </Ground>
  );
}

export function App({ device }: { readonly device: Device }) {
  useEffect(() => followMotionSetting(), []);
  useEffect(() => {
    device.display.enablePrivacyCover();
  }, [device]);

  return (
    <DeviceProvider value={device}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar hidden />
        <CrashGuard fallback={crashNotice}>
          <LibraryGate>
            <LockGate>
              <OverlayHost>
                <DisclaimerGate>
                  <Navigator />
                </DisclaimerGate>
              </OverlayHost>
            </LockGate>
          </LibraryGate>
        </CrashGuard>
      </SafeAreaProvider>
    </DeviceProvider>
  );
}
