import { act, renderHook } from "@testing-library/react-native";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";
import { createNodeDevice } from "../../../../../test/node-device";
import { Covered } from "../../../../components/cover";
import { DeviceProvider } from "../../../../core/device-context";
import { releaseHandedOff, useHandOff } from "../hand-off";

const HOUR_MS = 3_600_000;

async function setUp({ stillReading = false } = {}) {
  const phone = createStore(() => ({ presence: "active", cover: "none" }));
  const offer = jest.fn(async () => ({ dismissed: false, stillReading }));
  const device = createNodeDevice({
    shareSheet: { offer },
    presence: {
      current: () => phone.getState().presence,
      subscribe: (listener) => phone.subscribe((now) => listener(now.presence)),
    },
  });
  const folder = `scratch/${device.crypto.randomUuid()}`;
  await device.files.write(`${folder}/a.jpg`, [new Uint8Array(1)]);
  const { result, unmount } = renderHook(useHandOff, {
    wrapper: ({ children }) => (
      <DeviceProvider value={device}>
        <Covered by={useStore(phone).cover}>{children}</Covered>
      </DeviceProvider>
    ),
  });
  const outcomes = [];
  return {
    offer,
    outcomes,
    leaveScreen: () => act(async () => unmount()),
    become: (state) => act(async () => phone.setState(state)),
    handOff: () =>
      act(async () => {
        void result
          .current(folder, [`${folder}/a.jpg`], "image/jpeg")
          .then((outcome) => outcomes.push(outcome));
      }),
    release: () => releaseHandedOff(device, folder),
    left: () => device.files.list(folder),
  };
}

afterEach(() => jest.useRealTimers());

test("a folder can be offered twice, and goes when released", async () => {
  const { handOff, outcomes, release, left } = await setUp();
  await handOff();
  await handOff();
  expect(outcomes).toEqual([{ dismissed: false }, { dismissed: false }]);
  expect(await left()).toEqual(["a.jpg"]);
  await release();
  expect(await left()).toEqual([]);
});

test("the sheet waits while the app is away, and then while it is locked", async () => {
  const { handOff, become, offer } = await setUp();
  await become({ presence: "background" });
  await handOff();
  await become({ presence: "active", cover: "lock" });
  await become({ presence: "inactive", cover: "none" });
  expect(offer).not.toHaveBeenCalled();
  await become({ presence: "active" });
  expect(offer).toHaveBeenCalledTimes(1);
});

test("nothing is offered for a screen that has gone", async () => {
  const { handOff, become, leaveScreen, offer, outcomes } = await setUp();
  await become({ cover: "lock" });
  await handOff();
  await leaveScreen();
  await handOff();
  expect(outcomes).toEqual([{ dismissed: true }, { dismissed: true }]);
  expect(offer).not.toHaveBeenCalled();
});

test("files stay while the sheet is open", async () => {
  const { handOff, offer, release, left } = await setUp();
  let close;
  offer.mockReturnValue(new Promise((resolve) => (close = resolve)));
  await handOff();
  const released = release();
  await act(async () => {});
  expect(await left()).toEqual(["a.jpg"]);
  close({ dismissed: true, stillReading: false });
  await released;
  expect(await left()).toEqual([]);
});

test("files that may still be read stay for an hour after the user is back", async () => {
  const { handOff, become, release, left } = await setUp({
    stillReading: true,
  });
  await handOff();
  await become({ presence: "background" });
  jest.useFakeTimers();
  await release();
  jest.advanceTimersByTime(5 * HOUR_MS);
  await become({ presence: "active" });
  jest.advanceTimersByTime(HOUR_MS - 1);
  expect(await left()).toEqual(["a.jpg"]);
  jest.advanceTimersByTime(1);
  expect(await left()).toEqual([]);
});
