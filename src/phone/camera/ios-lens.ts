import type { CameraController } from "react-native-vision-camera";
import { clamp } from "three/src/math/MathUtils.js";
import type { CameraValues } from "../../core/device/camera";
import { setEach, tidy, type Lens } from "./lens";
import {
  sameGains,
  WHITE_BALANCE,
  whiteBalanceOf,
  whitePointIn,
  type GainsFor,
} from "./white-balance";

/** An iPhone offers ±8 EV, which would make the slider too coarse to use. */
const MOST_EV = 3;
/** The lens moves in 255 steps. */
const LENS_STEP = 0.005;

export function iosLens(controller: CameraController): Lens {
  const { device } = controller;
  const capabilities = {
    manualFocus: device.supportsFocusLocking,
    exposureBias: {
      min: Math.max(device.minExposureBias, -MOST_EV),
      max: Math.min(device.maxExposureBias, MOST_EV),
    },
    whiteBalance: device.supportsWhiteBalanceLocking ? WHITE_BALANCE : null,
  };

  const gainsFor: GainsFor = ({ kelvin, tint }) => {
    const gains = controller.convertWhiteBalanceTemperatureAndTintValues({
      temperature: kelvin,
      tint,
    });
    const allowed = (gain: number) =>
      clamp(gain, 1, device.maxWhiteBalanceGain);
    return {
      redGain: allowed(gains.redGain),
      greenGain: allowed(gains.greenGain),
      blueGain: allowed(gains.blueGain),
    };
  };

  function targetOf(values: CameraValues) {
    const { min, max } = capabilities.exposureBias;
    const { focusPosition } = values;
    return {
      bias: clamp(values.exposureBias ?? 0, min, max),
      focus:
        capabilities.manualFocus && focusPosition !== null
          ? clamp(focusPosition, 0, 1)
          : null,
      white: capabilities.whiteBalance && whitePointIn(values),
    };
  }

  const focusIsLocked = () => controller.focusMode === "locked";
  const whiteIsLocked = () => controller.whiteBalanceMode === "locked";

  return {
    capabilities,

    // The library opens the main lens itself, not the group that it belongs to.
    hasStrayed: () => false,

    read: (asked) => ({
      focusPosition: tidy(controller.lensPosition),
      exposureBias: tidy(controller.exposureBias),
      ...whiteBalanceOf(
        controller.whiteBalanceGains,
        gainsFor,
        targetOf(asked).white,
      ),
    }),

    holds(values) {
      const { bias, focus, white } = targetOf(values);
      const holdsFocus =
        focus === null
          ? !focusIsLocked()
          : focusIsLocked() &&
            Math.abs(controller.lensPosition - focus) < LENS_STEP;
      const holdsWhite =
        white === null
          ? !whiteIsLocked()
          : whiteIsLocked() &&
            sameGains(controller.whiteBalanceGains, gainsFor(white));
      return (
        tidy(controller.exposureBias) === tidy(bias) && holdsFocus && holdsWhite
      );
    },

    async adjust(values) {
      const { bias, focus, white } = targetOf(values);
      // The one way back to automatic, for focus and white balance together.
      // It also ends a tap's focusing, whose last step would undo a new lock.
      if (
        focusIsLocked() !== (focus !== null) ||
        (white === null && whiteIsLocked())
      ) {
        await controller.resetFocus();
      }
      await setEach(
        () => controller.setExposureBias(bias),
        () => focus !== null && controller.setFocusLocked(focus),
        () => white && controller.setWhiteBalanceLocked(gainsFor(white)),
      );
    },
  };
}
