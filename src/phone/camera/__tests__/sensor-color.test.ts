import fc from "fast-check";
import { CALIBRATIONS } from "../../../../test/phone/lens-doubles";
import { sensorColorOf } from "../sensor-color";
import { WHITE_BALANCE, whiteBalanceOf } from "../white-balance";

const XYZ_TO_SRGB = [
  3.2406, -1.5372, -0.4986, -0.9689, 1.8758, 0.0415, 0.0557, -0.204, 1.057,
];

const { gainsFor, sensorToSrgb } = sensorColorOf(CALIBRATIONS);

it("leaves an sRGB sensor alone under D65, which is 6504 K with a tint of +10", () => {
  const color = sensorColorOf([{ illuminant: 21, xyzToSensor: XYZ_TO_SRGB }]);
  for (const gain of Object.values(
    color.gainsFor({ kelvin: 6504, tint: 10 }),
  )) {
    expect(gain).toBeCloseTo(1, 2);
  }
  expect(color.sensorToSrgb).toEqual(
    [1, 0, 0, 0, 1, 0, 0, 0, 1].map((cell) => expect.closeTo(cell, 3)),
  );
});

it("warms the picture as Kelvin rises, and adds magenta as tint does", () => {
  const plain = gainsFor({ kelvin: 5000, tint: 0 });
  const warmer = gainsFor({ kelvin: 7000, tint: 0 });
  const magenta = gainsFor({ kelvin: 5000, tint: 40 });
  expect(warmer.redGain).toBeGreaterThan(plain.redGain);
  expect(warmer.blueGain).toBeLessThan(plain.blueGain);
  expect(magenta.redGain).toBeGreaterThan(plain.redGain);
  expect(magenta.blueGain).toBeGreaterThan(plain.blueGain);
});

it("keeps white white", () => {
  for (const row of [0, 3, 6]) {
    expect(
      sensorToSrgb[row] + sensorToSrgb[row + 1] + sensorToSrgb[row + 2],
    ).toBeCloseTo(1, 6);
  }
});

it("finds any white balance again from its gains", () => {
  fc.assert(
    fc.property(
      fc.integer(WHITE_BALANCE.kelvin),
      fc.integer(WHITE_BALANCE.tint),
      (kelvin, tint) => {
        const gains = gainsFor({ kelvin, tint });
        expect(Math.min(...Object.values(gains))).toBe(1);
        fc.pre(gains.blueGain < 6);
        expect(whiteBalanceOf(gains, gainsFor, null)).toEqual({
          whiteBalanceKelvin: kelvin,
          tint,
        });
      },
    ),
    { numRuns: 1000 },
  );
});

it.each([
  ["ultraviolet light", { redGain: 7, greenGain: 1.4, blueGain: 1 }],
  ["a camera that reports zeros", { redGain: 0, greenGain: 0, blueGain: 0 }],
])("gives no Kelvin for %s", (_, gains) => {
  expect(whiteBalanceOf(gains, gainsFor, null)).toEqual({
    whiteBalanceKelvin: null,
    tint: null,
  });
});

it.each([
  ["is missing", []],
  ["is blank", [{ illuminant: 21, xyzToSensor: Array(9).fill(0) }]],
  ["names an unknown light", [{ ...CALIBRATIONS[0], illuminant: 255 }]],
  [
    "makes both of its lights white",
    [
      {
        illuminant: 21,
        xyzToSensor: [1 / 0.95, 0, 0, 0, 1, 0, 0, 0, 1 / 1.089],
      },
      {
        illuminant: 17,
        xyzToSensor: [1 / 1.099, 0, 0, 0, 1, 0, 0, 0, 1 / 0.356],
      },
    ],
  ],
])("offers no white balance when the calibration %s", (_, calibrations) => {
  expect(sensorColorOf(calibrations)).toBeNull();
});
