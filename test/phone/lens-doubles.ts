import { androidLens } from "../../src/phone/camera/android-lens";
import { iosLens } from "../../src/phone/camera/ios-lens";

/** A made-up sensor, with the proportions of a phone's. */
export const CALIBRATIONS = [
  {
    illuminant: 21,
    xyzToSensor: [0.82, -0.19, -0.11, -0.38, 1.26, 0.09, -0.1, 0.26, 0.46],
  },
  {
    illuminant: 17,
    xyzToSensor: [1.02, -0.31, -0.22, -0.44, 1.38, 0.06, -0.05, 0.19, 0.56],
  },
];

const unsupported = () => {
  throw new Error("Not yet supported on Android");
};

function requireWithin(value: number, min: number, max: number) {
  if (!(value >= min && value <= max))
    throw new Error(`${value} is out of range`);
}

/** `setter` makes a control that works only while the camera runs. */
export function iosControls(setter, { manual = true }) {
  const gainsAt = ({ temperature, tint }) => ({
    redGain: Math.fround(3.3 * Math.exp(-3100 / temperature + tint / 500)),
    greenGain: 1,
    blueGain: Math.fround(0.9 * Math.exp(3900 / temperature + tint / 400)),
  });
  const automatic = () => ({
    focusMode: "continuous-auto-focus",
    lensPosition: Math.fround(0.42),
    whiteBalanceMode: "continuous-auto-white-balance",
    whiteBalanceGains: gainsAt({ temperature: 4870, tint: 6 }),
  });
  let tapEnd;
  const controller = {
    ...automatic(),
    device: {
      minExposureBias: -8,
      maxExposureBias: 8,
      maxWhiteBalanceGain: 4,
      supportsFocusLocking: manual,
      supportsWhiteBalanceLocking: manual,
    },
    exposureBias: 0,
    convertWhiteBalanceTemperatureAndTintValues: gainsAt,
    // Once the lens has settled, the library turns continuous focus on again.
    focusTo: setter(() => {
      const { focusMode, lensPosition } = automatic();
      tapEnd = setTimeout(
        () => Object.assign(controller, { focusMode, lensPosition }),
        2000,
      );
    }),
    resetFocus: setter(() => {
      clearTimeout(tapEnd);
      Object.assign(controller, automatic());
    }),
    setExposureBias: setter((bias) => {
      requireWithin(bias, -8, 8);
      controller.exposureBias = Math.fround(bias);
    }),
    setFocusLocked: setter((position) => {
      requireWithin(position, 0, 1);
      Object.assign(controller, {
        focusMode: "locked",
        lensPosition: Math.fround(position),
      });
    }),
    setWhiteBalanceLocked: setter((gains) => {
      for (const gain of Object.values(gains)) requireWithin(gain, 1, 4);
      Object.assign(controller, {
        whiteBalanceMode: "locked",
        whiteBalanceGains: gains,
      });
    }),
  };
  return {
    controller,
    lensOf: iosLens,
    forget: () => Object.assign(controller, automatic(), { exposureBias: 0 }),
  };
}

export function androidControls(setter, { manual = true }, world) {
  const automatic = {
    dioptres: 4,
    gains: { redGain: 2, greenGain: 1, blueGain: 1.75 },
  };
  const controller = {
    device: {
      supportsExposureBias: manual,
      minExposureBias: -12,
      maxExposureBias: 12,
    },
    exposureBias: 0,
    lensPosition: 0,
    focusTo: setter(() => {}),
    setFocusLocked: unsupported,
    setWhiteBalanceLocked: unsupported,
    convertWhiteBalanceTemperatureAndTintValues: unsupported,
    setExposureBias: setter((index) => {
      requireWithin(index, -12, 12);
      controller.exposureBias = Math.trunc(index);
    }),
  };
  let byHand = {};
  let isListening = false;
  let latestFrame = {};
  const manualLens = {
    facts: {
      exposureStep: manual ? 1 / 6 : 0,
      nearestDioptres: manual ? 10 : 0,
      focalLengths: [6.8],
      calibrations: manual ? CALIBRATIONS : [],
    },
    get reading() {
      const focalLength = world.isCloseUp && !world.hasRawStream ? 2.2 : 6.8;
      if (isListening) latestFrame = { ...automatic, ...byHand, focalLength };
      return latestFrame;
    },
    adjust: setter((dioptres, color) => {
      isListening = true;
      byHand = {
        ...(dioptres !== undefined && { dioptres }),
        ...(color && { gains: color.gains }),
      };
    }),
  };
  return {
    automatic,
    controller,
    manualLens,
    lensOf(connected) {
      latestFrame = {};
      return androidLens(connected, manualLens);
    },
    // CameraX keeps the values set by hand over a stop, but not the frame listener.
    forget() {
      controller.exposureBias = 0;
      isListening = false;
    },
  };
}
