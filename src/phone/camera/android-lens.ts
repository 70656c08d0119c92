import type { LensFacts, LensReading, ManualLens } from "macule-native";
import type { CameraController } from "react-native-vision-camera";
import { clamp } from "three/src/math/MathUtils.js";
import type { CameraValues } from "../../core/device/camera";
import { Refusal } from "../../core/errors";
import { setEach, tidy, type Lens } from "./lens";
import { sensorColorOf } from "./sensor-color";
import { WHITE_BALANCE, whiteBalanceOf, whitePointIn } from "./white-balance";

/** An ultra-wide lens has about a third of the main one's focal length. */
const WIDER_LENS = 0.7;

function isUltraWide(
  { focalLengths }: LensFacts,
  { focalLength }: LensReading,
): boolean {
  const [main, ...others] = focalLengths;
  if (!main || others.length > 0 || !focalLength) return false;
  return focalLength < main * WIDER_LENS;
}

export function androidLens(
  controller: CameraController,
  manual: ManualLens,
): Lens {
  // On Android the library's "bias" is a whole number of steps, not EV.
  const { supportsExposureBias, minExposureBias, maxExposureBias } =
    controller.device;
  const { facts } = manual;
  const { exposureStep, nearestDioptres } = facts;
  const color = sensorColorOf(facts.calibrations);
  const hasExposure = supportsExposureBias && exposureStep > 0;
  const hasFocus = nearestDioptres > 0;

  function indexFor({ exposureBias }: CameraValues): number {
    if (!hasExposure || exposureBias === null) return 0;
    return clamp(
      Math.round(exposureBias / exposureStep),
      minExposureBias,
      maxExposureBias,
    );
  }

  function requestFor(values: CameraValues) {
    const { focusPosition } = values;
    const white = whitePointIn(values);
    return {
      dioptres:
        hasFocus && focusPosition !== null
          ? nearestDioptres * (1 - clamp(focusPosition, 0, 1))
          : undefined,
      color:
        color && white
          ? { gains: color.gainsFor(white), sensorToSrgb: color.sensorToSrgb }
          : undefined,
    };
  }

  /** The last request that a frame has confirmed. */
  let confirmed: ReturnType<typeof requestFor> | undefined;
  const isConfirmed = (values: CameraValues) =>
    JSON.stringify(confirmed) === JSON.stringify(requestFor(values));

  async function request(values: CameraValues) {
    const wanted = requestFor(values);
    confirmed = undefined;
    await manual.adjust(wanted.dioptres, wanted.color);
    confirmed = wanted;
  }

  return {
    capabilities: {
      manualFocus: hasFocus,
      exposureBias: hasExposure
        ? {
            min: tidy(minExposureBias * exposureStep),
            max: tidy(maxExposureBias * exposureStep),
          }
        : null,
      whiteBalance: color && WHITE_BALANCE,
    },

    holds: (values) =>
      controller.exposureBias === indexFor(values) && isConfirmed(values),

    async adjust(values) {
      const index = indexFor(values);
      await setEach(
        () =>
          controller.exposureBias !== index &&
          controller.setExposureBias(index),
        () => !isConfirmed(values) && request(values),
      );
    },

    hasStrayed: () => isUltraWide(facts, manual.reading),

    read(asked) {
      const { reading } = manual;
      if (isUltraWide(facts, reading)) {
        throw new Refusal(
          "This phone has changed to its close-up lens. Set the focus by hand, or move back a little.",
        );
      }
      const dioptres = confirmed?.dioptres ?? reading.dioptres;
      const gains = reading.gains ?? confirmed?.color?.gains;
      return {
        focusPosition:
          hasFocus && dioptres !== undefined
            ? tidy(clamp(1 - dioptres / nearestDioptres, 0, 1))
            : null,
        exposureBias: hasExposure
          ? tidy(controller.exposureBias * exposureStep)
          : null,
        whiteBalanceKelvin: null,
        tint: null,
        ...(color &&
          gains &&
          whiteBalanceOf(gains, color.gainsFor, whitePointIn(asked))),
      };
    },
  };
}
