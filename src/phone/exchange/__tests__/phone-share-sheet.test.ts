import { fileURLToPath } from "node:url";
import {
  createStorageDouble,
  FOLDERS,
} from "../../../../test/phone/native-files-double";
import { createPhoneShareSheet } from "../phone-share-sheet";

function phone(platform, success = true) {
  const open = jest.fn(async ({ failOnCancel = true }) => {
    if (!success && failOnCancel) throw new Error("User did not share");
    return { success };
  });
  return {
    open,
    sheet: createPhoneShareSheet(
      { open },
      createStorageDouble().storage,
      platform,
    ),
  };
}

it("hands over a file of any name, and never to the photo library", async () => {
  const { open, sheet } = phone("ios");
  const name = "Mole #2 50%? 左腕.jpg";
  await sheet.offer([`scratch/a/${name}`], "image/jpeg");
  const [{ urls, type, excludedActivityTypes }] = open.mock.lastCall;
  expect(urls.map((url) => fileURLToPath(url))).toEqual([
    `${FOLDERS.scratch}/a/${name}`,
  ]);
  expect(type).toBe("image/jpeg");
  expect(excludedActivityTypes).toContain(
    "com.apple.UIKit.activity.SaveToCameraRoll",
  );
});

it.each([
  ["ios", true, { dismissed: false, stillReading: false }],
  ["ios", false, { dismissed: true, stillReading: false }],
  ["android", true, { dismissed: false, stillReading: true }],
  ["android", false, { dismissed: true, stillReading: true }],
])("on %s, takes success %s as %j", async (platform, success, outcome) => {
  expect(
    await phone(platform, success).sheet.offer(["scratch/a"], "image/png"),
  ).toEqual(outcome);
});

it.each([[[]], [["data/libraries/a"]], [["scratch/../data/a"]]])(
  "offers nothing for %j",
  async (paths) => {
    const { open, sheet } = phone("android");
    await expect(sheet.offer(paths, "image/png")).rejects.toThrow();
    expect(open).not.toHaveBeenCalled();
  },
);
