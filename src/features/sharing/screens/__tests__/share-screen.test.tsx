import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { InApp } from "../../../../../test/in-app";
import { cameraExif, pictureAfter } from "../../../../../test/jpeg-parts";
import { createNodeDevice } from "../../../../../test/node-device";
import {
  addPatientWithLesion,
  openTestLibrary,
  savePhoto,
} from "../../../../../test/test-library";
import { Covered } from "../../../../components/cover";
import { OverlayHost } from "../../../../components/overlay/overlay-host";
import { ShareScreen } from "../share-screen";

const eventually = (check) => waitFor(check, { timeout: 30_000 });
const shows = (text) => eventually(() => screen.getByText(text));
const press = (name, role = "button") =>
  act(async () => void fireEvent.press(screen.getByRole(role, { name })));

async function openShare(count) {
  const offered = [];
  const offer = jest.fn(async (paths) => {
    offered.push(...paths.map((path) => path.split("/").at(-1)));
    return { dismissed: false, stillReading: false };
  });
  const setKeepAwake = jest.fn();
  const { library, device } = await openTestLibrary(
    createNodeDevice({ shareSheet: { offer }, display: { setKeepAwake } }),
  );
  const owner = await addPatientWithLesion(library);
  const images = [];
  for (let minute = 0; minute < count; minute++) {
    const capturedAt = `2026-11-03T09:0${minute}:00+01:00`;
    const jpeg = pictureAfter(cameraExif(1));
    images.push(await savePhoto(library, owner, jpeg, { capturedAt }));
  }
  const route = { params: { imageIds: images.map(({ id }) => id) } };
  const under = (cover) => (
    <InApp library={library}>
      <Covered by={cover}>
        <OverlayHost>
          <ShareScreen route={route} />
        </OverlayHost>
      </Covered>
    </InApp>
  );
  render(under("none"));
  await shows("Share files");
  const remove = jest.spyOn(device.files, "remove");

  return {
    library,
    device,
    images,
    offer,
    offered,
    setKeepAwake,
    cover: (by) => screen.rerender(under(by)),
    /** Photos aren't read until `resume` is called. */
    holdPhotos() {
      let resume;
      const resumed = new Promise((resolve) => (resume = resolve));
      const { readPhoto } = library;
      const reads = jest
        .spyOn(library, "readPhoto")
        .mockImplementation((photo) => resumed.then(() => readPhoto(photo)));
      return { reads, resume };
    },
    cleanedUp: () =>
      eventually(async () => {
        expect(remove).toHaveBeenCalledWith(
          expect.stringMatching(/^scratch\/[^/]+$/),
        );
        expect(await device.files.list("scratch")).toEqual([]);
      }),
  };
}

test("a double tap shares once, and dismissing leaves the screen as it was", async () => {
  const { offer, cleanedUp } = await openShare(1);
  offer.mockResolvedValue({ dismissed: true, stillReading: false });
  const button = screen.getByRole("button", { name: "Share files" });
  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
  await cleanedUp();
  await shows("Share files");
  expect(offer).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/handed over|Nothing was shared/)).toBeNull();
});

test.each([
  ["Cancel", () => press("Cancel")],
  ["leaving the screen", () => screen.unmount()],
])("%s stops the work, and offers nothing", async (_, stop) => {
  const { holdPhotos, offer, cleanedUp, setKeepAwake } = await openShare(9);
  const { reads, resume } = holdPhotos();
  await press("Share files");
  await eventually(() => expect(reads).toHaveBeenCalledTimes(4));
  expect(setKeepAwake).toHaveBeenLastCalledWith(true);
  await stop();
  resume();
  await cleanedUp();
  expect(reads).toHaveBeenCalledTimes(4);
  expect(offer).not.toHaveBeenCalled();
  expect(setKeepAwake).toHaveBeenLastCalledWith(false);
});

test("a share that the lock interrupts is offered after it", async () => {
  const { holdPhotos, cover, offered } = await openShare(1);
  const { resume } = holdPhotos();
  await press("Share files");
  cover("lock");
  resume();
  await eventually(() =>
    screen.getByText("Ready to share", { includeHiddenElements: true }),
  );
  expect(offered).toEqual([]);
  cover("none");
  await shows("1 image handed over.");
  expect(offered).toEqual(["Forearm 1_20261103-090000.jpg"]);
});

test("a damaged image is named, and left out only if the user says so", async () => {
  const { library, device, images, offered, cleanedUp } = await openShare(2);
  await device.files.write(library.paths.image(images[1].filePath), []);
  await press("Share files");
  await shows(/^P-01 · Forearm 1 · .*2026 · 0?9:01/);
  await press("Cancel");
  await cleanedUp();
  expect(offered).toEqual([]);

  await press("Share files");
  await shows("1 image is damaged and can't be shared");
  await press("Share without it");
  await shows("1 image handed over.");
  expect(offered).toEqual(["Forearm 1_20261103-090000.jpg"]);
});

const failing = (port, call, message) => (device) =>
  jest.spyOn(device[port], call).mockRejectedValue(new Error(message));

test.each([
  ["JPEG", /almost full/, ({ disk }) => (disk.space.freeBytes = 200e6)],
  ["ZIP", /storage is full/, failing("zip", "pack", "ENOSPC")],
  ["PNG", /make a PNG of P-01 · Forearm 1/, failing("imageRenderer", "render")],
  ["JPEG", /sheet didn't open/, failing("shareSheet", "offer")],
])(
  "a failed share as %s says %s, and leaves no file",
  async (choice, reason, breakIt) => {
    const { device, offered, cleanedUp } = await openShare(2);
    await press(choice, "radio");
    breakIt(device);
    await press("Share files");
    await shows(reason);
    await cleanedUp();
    expect(offered).toEqual([]);
  },
);
