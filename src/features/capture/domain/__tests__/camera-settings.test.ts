import fc from "fast-check";
import { CONTROLS } from "../../../../../dev/camera/camera-hardware";
import { someDetails } from "../../../../../test/builders";
import {
  AUTO_SETTINGS,
  fitToCamera,
  lightingOf,
  settingsToRepeat,
} from "../camera-settings";
import { clampingMessage, exposureText } from "../settings-wording";

const camera = (controls, sensorPixels = 12e6) => ({
  ...CONTROLS[controls],
  sensorPixels,
});
const between = (min, max) => fc.option(fc.double({ min, max, noNaN: true }));
const anySettings = fc.record({
  focusPosition: between(0, 1),
  exposureBias: between(-8, 8),
  whiteBalanceKelvin: between(1000, 12_000),
  tint: between(-200, 200),
  zoom: fc.constantFrom("1x", "2x"),
});

test("fitted settings are in range, and fitting them again changes nothing", () => {
  const narrow = camera("narrow");
  fc.assert(
    fc.property(anySettings, (wanted) => {
      const fitted = fitToCamera(wanted, narrow);
      expect(Math.abs(fitted.exposureBias)).toBeLessThanOrEqual(0.5);
      expect(
        Math.abs((fitted.whiteBalanceKelvin ?? 4500) - 4500),
      ).toBeLessThanOrEqual(500);
      expect(Math.abs(fitted.tint)).toBeLessThanOrEqual(20);
      expect(fitted.exposureBias === null).toBe(wanted.exposureBias === null);
      expect(clampingMessage(fitted, fitToCamera(fitted, narrow))).toBeNull();
    }),
  );
});

test("a camera without controls is left on Auto, whatever is asked", () => {
  fc.assert(
    fc.property(anySettings, (wanted) => {
      expect(fitToCamera(wanted, camera("absent"))).toEqual(AUTO_SETTINGS);
    }),
  );
});

test.each([
  [47_999_999, "1x"],
  [48_000_000, "2x"],
])("2× on a sensor of %d pixels gives %s", (pixels, zoom) => {
  const wanted = { ...AUTO_SETTINGS, zoom: "2x" };
  expect(fitToCamera(wanted, camera("full", pixels)).zoom).toBe(zoom);
});

test("the toast names only what the camera couldn't take", () => {
  const message = (fields, controls) => {
    const copied = lightingOf(someDetails(fields));
    const wanted = { ...AUTO_SETTINGS, ...copied };
    return clampingMessage(copied, fitToCamera(wanted, camera(controls)));
  };
  const earlier = { exposureBias: 0.7, whiteBalanceKelvin: 4800 };
  expect(message(earlier, "full")).toBeNull();
  expect(message(earlier, "narrow")).toMatch(/: exposure is \+0\.5\.$/);
  expect(message(earlier, "absent")).toMatch(
    /: exposure is Auto, white balance is Auto\.$/,
  );
});

test("a round repeats focus only if it was set by hand", () => {
  const focusOf = (focusByHand) =>
    settingsToRepeat(someDetails({ focusPosition: 0.3, focusByHand }))
      .focusPosition;
  expect([focusOf(true), focusOf(false)]).toEqual([0.3, null]);
});

test("exposure reads with its sign, to a tenth", () => {
  expect([null, 2 / 3, -1 / 3, -0.01].map(exposureText)).toEqual([
    "Auto",
    "+0.7",
    "−0.3",
    "0.0",
  ]);
});
