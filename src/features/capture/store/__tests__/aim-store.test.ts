import { anImage } from "../../../../../test/builders";
import { AUTO_SETTINGS } from "../../domain/camera-settings";
import { createAimStore } from "../aim-store";

const kind = { dermatoscope: true, polarized: null, isUV: false };
const images = [
  anImage({ id: "a" }, { isUV: true, exposureBias: 2 }),
  anImage({ id: "a" }, { exposureBias: 0.7, zoom: "2x", focusByHand: true }),
  anImage({ id: "b" }, { exposureBias: -1 }),
];

function aimAt(round) {
  const store = createAimStore({ lesionId: "a", round, kind }, images);
  return { ...store, now: store.state.getState };
}

test("each step of a round brings that lesion's settings, or Auto when it has no image", () => {
  const { step, now } = aimAt(["a", "b", "c"]);
  step(-1);
  expect(now().wanted).toMatchObject({
    exposureBias: 0.7,
    zoom: "2x",
    focusPosition: 0.4,
  });
  step(1);
  expect(now().wanted).toMatchObject({
    exposureBias: -1,
    zoom: "1x",
    focusPosition: null,
  });
  step(1);
  step(1);
  expect(now()).toMatchObject({
    lesionId: "c",
    wanted: AUTO_SETTINGS,
    copied: null,
  });
});

test("a change of kind brings other settings only when it brings another last photo", () => {
  const { adjust, changeKind, now } = aimAt(["a"]);
  adjust({ exposureBias: 0.1 });
  changeKind({ polarized: true });
  expect(now().wanted.exposureBias).toBe(0.1);
  changeKind({ isUV: true });
  expect(now().wanted.exposureBias).toBe(2);
});

test("a lesion added on the way joins the round", () => {
  const { chooseLesion, step, now } = aimAt(["a", "b"]);
  chooseLesion("new");
  step(1);
  expect(now()).toMatchObject({ round: ["a", "new", "b"], lesionId: "b" });
});

test("outside a round only Apply settings copies, and it leaves focus and zoom", () => {
  const { chooseLesion, applySettings, now } = aimAt(null);
  chooseLesion("b");
  expect(now().wanted).toEqual(AUTO_SETTINGS);
  applySettings(images[1]);
  expect(now().wanted).toEqual({
    ...AUTO_SETTINGS,
    exposureBias: 0.7,
    whiteBalanceKelvin: 5500,
    tint: 0,
  });
});
