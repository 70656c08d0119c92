import type { MaculeSystem } from "macule-native";
import type { BackHandler } from "react-native";
import type { Buttons } from "../core/device/buttons";

export function createPhoneButtons(
  backHandler: Pick<BackHandler, "addEventListener">,
  system: Pick<MaculeSystem, "releaseShutterKeys" | "takeShutterKeys">,
): Buttons {
  const shutterListeners = new Set<() => void>();

  return {
    onBack(listener) {
      const subscription = backHandler.addEventListener(
        "hardwareBackPress",
        () => {
          listener();
          return true;
        },
      );
      return () => subscription.remove();
    },

    // One screen may start listening before the last has stopped.
    onShutter(listener) {
      if (shutterListeners.size === 0) {
        system.takeShutterKeys(() =>
          [...shutterListeners].forEach((each) => each()),
        );
      }
      shutterListeners.add(listener);
      return () => {
        shutterListeners.delete(listener);
        if (shutterListeners.size === 0) system.releaseShutterKeys();
      };
    },
  };
}
