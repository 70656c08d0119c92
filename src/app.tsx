import { useEffect } from "react";
import { StatusBar } from "react-native";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { OverlayHost } from "./components/overlay/overlay-host";
import { DeviceProvider } from "./core/device-context";
import type { Device } from "./core/device/device";
import { DisclaimerGate } from "./features/launch/components/disclaimer-gate";
import { LibraryGate } from "./features/launch/components/library-gate";
import { Navigator } from "./navigation/navigator";
import { followMotionSetting } from "./theme/motion";

export function App({ device }: { readonly device: Device }) {
  useEffect(() => followMotionSetting(), []);
  return (
    <DeviceProvider value={device}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar hidden />
        <LibraryGate>
          <OverlayHost>
            <DisclaimerGate>
              <Navigator />
            </DisclaimerGate>
          </OverlayHost>
        </LibraryGate>
      </SafeAreaProvider>
    </DeviceProvider>
  );
}
