import type { SensorGains } from "macule-native";
import { clamp } from "three/src/math/MathUtils.js";
import type { CameraValues } from "../../core/device/camera";

export interface WhitePoint {
  readonly kelvin: number;
  readonly tint: number;
}

/** The gains with which a sensor renders this light as white. */
export type GainsFor = (white: WhitePoint) => SensorGains;

export const WHITE_BALANCE = {
  kelvin: { min: 2500, max: 10_000 },
  tint: { min: -100, max: 100 },
};

/** A camera rounds its gains by less than this fraction. */
const SAME_GAINS = 0.005;
const SEARCH_STEPS = 16;
const LONGEST_STRIDE = 25;

const inRange = ({ kelvin, tint }: WhitePoint): WhitePoint => ({
  kelvin: clamp(kelvin, WHITE_BALANCE.kelvin.min, WHITE_BALANCE.kelvin.max),
  tint: clamp(tint, WHITE_BALANCE.tint.min, WHITE_BALANCE.tint.max),
});

export function whitePointIn(values: CameraValues): WhitePoint | null {
  if (values.whiteBalanceKelvin === null) return null;
  return inRange({ kelvin: values.whiteBalanceKelvin, tint: values.tint ?? 0 });
}

/** How far red and blue have moved against green, as logarithms. */
export function gainShift(from: SensorGains, to: SensorGains) {
  const green = to.greenGain / from.greenGain;
  return {
    red: Math.log(to.redGain / from.redGain / green),
    blue: Math.log(to.blueGain / from.blueGain / green),
  };
}

export function sameGains(a: SensorGains, b: SensorGains): boolean {
  const { red, blue } = gainShift(a, b);
  return Math.hypot(red, blue) < SAME_GAINS;
}

/** Newton's method, as neither platform's camera library turns gains into Kelvin. */
function search(gains: SensorGains, gainsFor: GainsFor): WhitePoint {
  // Gains follow inverse temperature almost in a straight line.
  const moved = (
    { kelvin, tint }: WhitePoint,
    mireds: number,
    tints: number,
  ) => ({
    kelvin: 1e6 / Math.max(1, 1e6 / kelvin + mireds),
    tint: tint + tints,
  });
  let white: WhitePoint = { kelvin: 3300, tint: 0 };
  for (let step = 0; step < SEARCH_STEPS; step++) {
    const here = gainsFor(white);
    const miss = gainShift(here, gains);
    const perMired = gainShift(here, gainsFor(moved(white, 1, 0)));
    const perTint = gainShift(here, gainsFor(moved(white, 0, 1)));
    const area = perMired.red * perTint.blue - perMired.blue * perTint.red;
    const mireds = (miss.red * perTint.blue - miss.blue * perTint.red) / area;
    const tints = (miss.blue * perMired.red - miss.red * perMired.blue) / area;
    if (!Number.isFinite(mireds + tints)) break;
    // A long stride could land where the gains are clamped, and give no slope.
    const share = Math.min(1, LONGEST_STRIDE / Math.hypot(mireds, tints));
    white = inRange(moved(white, mireds * share, tints * share));
  }
  return white;
}

/** What these gains stand for. Null for a light beyond the controls' reach, such as UV. */
export function whiteBalanceOf(
  gains: SensorGains,
  gainsFor: GainsFor,
  asked: WhitePoint | null,
): Pick<CameraValues, "whiteBalanceKelvin" | "tint"> {
  const fits = (white: WhitePoint) => sameGains(gainsFor(white), gains);
  const white = asked && fits(asked) ? asked : search(gains, gainsFor);
  return fits(white)
    ? {
        whiteBalanceKelvin: Math.round(white.kelvin),
        tint: Math.round(white.tint) || 0,
      }
    : { whiteBalanceKelvin: null, tint: null };
}
