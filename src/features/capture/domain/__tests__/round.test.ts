import { DEMO_SITES } from "../../../../../dev/libraries/demo-sites";
import { aLesion, anImage, aPatient } from "../../../../../test/builders";
import { shotsNeedingLesion } from "../batch";
import { historyOf } from "../history";
import {
  leftToday,
  missedLesions,
  roundPairs,
  savesDue,
  wholeRound,
} from "../round";

const patient = aPatient();
const [thigh, cheek, chest] = ["thigh", "cheek", "chest"].map((label) =>
  aLesion(patient, { ...DEMO_SITES[label], label }),
);
const lesions = [thigh, cheek, chest];
const round = [cheek.id, chest.id, thigh.id];
const POLARIZED = { dermatoscope: true, polarized: true, isUV: false };
const UV = { ...POLARIZED, isUV: true };
const batchOf = (shots, arriving = []) => ({ round, shots, arriving });

test("a round runs head to toe, and leaves out archived lesions", () => {
  const archived = aLesion(patient, { archived: true });
  expect(wholeRound([...lesions, archived])).toEqual(round);
});

test("only an image of the current kind from today takes a lesion off the round", () => {
  const images = [
    anImage(cheek, { ...POLARIZED, capturedAt: "2027-01-07T00:10:00+01:00" }),
    anImage(chest, { ...UV, capturedAt: "2027-01-07T09:00:00+01:00" }),
    anImage(thigh, { ...POLARIZED, capturedAt: "2027-01-06T23:50:00-05:00" }),
  ];
  expect(leftToday(round, images, POLARIZED, "2027-01-07")).toEqual([
    chest.id,
    thigh.id,
  ]);
});

test("History leads with the latest image of the same kind", () => {
  const [uv, latest, oldest] = [UV, POLARIZED, POLARIZED].map((kind) =>
    anImage(cheek, kind),
  );
  const images = [anImage(chest, POLARIZED), uv, latest, oldest];
  expect(historyOf(images, cheek.id, POLARIZED)).toEqual([latest, oldest, uv]);
  expect(historyOf(images, cheek.id, UV)).toEqual([uv, latest, oldest]);
});

test("a lesion whose only shot is discarded was missed; one with a shot on its way wasn't", () => {
  const batch = batchOf(
    [anImage(cheek), anImage(chest, { discarded: true })],
    [{ lesionId: thigh.id }],
  );
  expect(missedLesions(batch, lesions)).toEqual([chest]);
});

test("a kept shot needs a lesion when it has none, or one that is gone", () => {
  const needy = [anImage({ id: null }), anImage({ id: "deleted" })];
  const others = [anImage(cheek), anImage({ id: null }, { discarded: true })];
  expect(shotsNeedingLesion(batchOf([...needy, ...others]), lesions)).toEqual(
    needy,
  );
});

test("each lesion gives one pair, like with like, in the round's order", () => {
  const earlier = [
    anImage(cheek, UV),
    anImage(cheek, POLARIZED),
    anImage(thigh, UV),
  ];
  const shots = [
    anImage(thigh, POLARIZED),
    anImage(chest, POLARIZED),
    anImage(cheek, POLARIZED),
    anImage(cheek, { dermatoscope: false }),
    anImage(cheek, { ...POLARIZED, discarded: true }),
  ];
  expect(roundPairs(batchOf(shots), lesions, earlier)).toEqual([
    { lesion: cheek, previous: earlier[1], shot: shots[2] },
    { lesion: thigh, previous: earlier[2], shot: shots[0] },
  ]);
});

test("a save falls due at every tenth lesion, however many shots each has", () => {
  const dueAt = (count) =>
    savesDue(
      batchOf(
        Array.from({ length: count * 2 }, (_, at) => ({
          lesionId: `${at % count}`,
        })),
      ),
    );
  expect([9, 10, 19, 20].map(dueAt)).toEqual([0, 1, 1, 2]);
});
