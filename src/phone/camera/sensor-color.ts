import type { SensorCalibration } from "macule-native";
import { clamp, inverseLerp } from "three/src/math/MathUtils.js";
import { Matrix3 } from "three/src/math/Matrix3.js";
import { Vector3 } from "three/src/math/Vector3.js";
import { gainShift, type GainsFor, type WhitePoint } from "./white-balance";

/** What Android needs for a white balance by hand, which it takes only as gains and a matrix. */
interface SensorColor {
  readonly gainsFor: GainsFor;
  /** 3×3, row by row. */
  readonly sensorToSrgb: number[];
}

/** By EXIF LightSource code. */
const KELVIN_OF_ILLUMINANT: Readonly<Record<number, number>> = {
  1: 5500,
  2: 4150,
  3: 2856,
  4: 5500,
  9: 5500,
  10: 6500,
  11: 7500,
  12: 6400,
  13: 5050,
  14: 4150,
  15: 3525,
  17: 2856,
  18: 4874,
  19: 6774,
  20: 5503,
  21: 6504,
  22: 7504,
  23: 5003,
  24: 3200,
};

/** Units of tint in one unit of CIE 1960 uv, on the scale that raw converters use. */
const TINT_PER_UV = 3000;
const MOST_GAIN = 8;
/** From tungsten to daylight, a real sensor's blue gain falls by about half. */
const LEAST_BLUE_FALL = 0.15;

const fromRows = (rows: readonly number[]) =>
  new Matrix3().fromArray(rows).transpose();

const SRGB_TO_XYZ = fromRows([
  0.4124, 0.3576, 0.1805, 0.2126, 0.7152, 0.0722, 0.0193, 0.1192, 0.9505,
]);

/** Krystek's approximation, in CIE 1960 uv. */
function blackBody(kelvin: number) {
  const curve = (a: number, b: number, c: number) =>
    a + b * kelvin + c * kelvin ** 2;
  return {
    u:
      curve(0.860117757, 1.54118254e-4, 1.28641212e-7) /
      curve(1, 8.42420235e-4, 7.08145163e-7),
    v:
      curve(0.317398726, 4.22806245e-5, 4.20481691e-8) /
      curve(1, -2.89741816e-5, 1.61456053e-7),
  };
}

/** A positive tint is a greener light, which is balanced with more magenta. */
function xyzOf({ kelvin, tint }: WhitePoint): Vector3 {
  const here = blackBody(kelvin);
  const hotter = blackBody(kelvin + 1);
  const [du, dv] = [hotter.u - here.u, hotter.v - here.v];
  const aside = tint / TINT_PER_UV / Math.hypot(du, dv);
  const [u, v] = [here.u + dv * aside, here.v - du * aside];
  return new Vector3((1.5 * u) / v, 1, (4 - u - 10 * v) / (2 * v));
}

function sensorToSrgb(xyzToSensor: Matrix3): number[] {
  const srgbToSensor = xyzToSensor.clone().multiply(SRGB_TO_XYZ);
  const { x, y, z } = new Vector3(1, 1, 1).applyMatrix3(srgbToSensor);
  const unbalance = fromRows([x, 0, 0, 0, y, 0, 0, 0, z]);
  return srgbToSensor.invert().multiply(unbalance).transpose().toArray();
}

/** Null when the phone's calibration is missing, or can't tell one light from another. */
export function sensorColorOf(
  calibrations: readonly SensorCalibration[],
): SensorColor | null {
  const known = calibrations
    .flatMap(({ illuminant, xyzToSensor }) => {
      const kelvin = KELVIN_OF_ILLUMINANT[illuminant];
      const matrix = fromRows(xyzToSensor);
      return kelvin && matrix.determinant() > 0 ? [{ kelvin, matrix }] : [];
    })
    .sort((a, b) => a.kelvin - b.kelvin);
  const [warm, cool] = [known[0], known.at(-1)];
  if (!warm || !cool) return null;

  const gainsFor: GainsFor = (white) => {
    // Calibrations blend by inverse temperature.
    const coolness = clamp(
      inverseLerp(1 / warm.kelvin, 1 / cool.kelvin, 1 / white.kelvin),
      0,
      1,
    );
    const { x, y, z } = xyzOf(white)
      .applyMatrix3(warm.matrix)
      .lerp(xyzOf(white).applyMatrix3(cool.matrix), coolness);
    const gain = (level: number) =>
      1 / clamp(level / Math.max(x, y, z), 1 / MOST_GAIN, 1);
    return { redGain: gain(x), greenGain: gain(y), blueGain: gain(z) };
  };

  const { blue } = gainShift(
    gainsFor({ kelvin: 2856, tint: 0 }),
    gainsFor({ kelvin: 6504, tint: 0 }),
  );
  return blue < -LEAST_BLUE_FALL
    ? { gainsFor, sensorToSrgb: sensorToSrgb(cool.matrix) }
    : null;
}
