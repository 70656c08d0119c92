import { act, renderHook, waitFor } from "@testing-library/react-native";
import { createNodeDevice } from "../../../../../test/node-device";
import {
  addPatientWithLesion,
  takeShot,
} from "../../../../../test/test-library";
import { DeviceProvider } from "../../../../core/device-context";
import { restoreSnapshot } from "../../../recovery/data/snapshot-restore";
import { useOpening } from "../use-opening";

const PATIENTLY = { timeout: 20_000 };

async function mount(device) {
  const wrapper = ({ children }) => (
    <DeviceProvider value={device}>{children}</DeviceProvider>
  );
  const view = renderHook(useOpening, { wrapper });
  await waitFor(
    () => expect(view.result.current.opening).not.toBeNull(),
    PATIENTLY,
  );
  return { ...view, library: view.result.current.opening.library };
}

it("keeps unsaved shots when the app is mounted a second time", async () => {
  const device = createNodeDevice();
  const first = await mount(device);
  const shot = await takeShot(
    first.library,
    await addPatientWithLesion(first.library),
  );
  first.unmount();

  const { library } = await mount(device);
  expect(await library.readPhoto(shot)).toEqual(shot.jpeg);
});

it("gives up a library that proves damaged, and keeps its unsaved shots for filing", async () => {
  const device = createNodeDevice();
  const { library, result } = await mount(device);
  const shot = await takeShot(library, await addPatientWithLesion(library));
  (await device.disk.openFile(library.paths.database)).write(
    new Uint8Array(200),
    { at: 20 },
  );

  await act(() => expect(library.records.getTotals()).rejects.toBeDefined());
  await waitFor(
    () => expect(result.current.opening.status).toBe("damaged"),
    PATIENTLY,
  );

  await restoreSnapshot(device);
  act(() => result.current.reopen());
  await waitFor(
    () => expect(result.current.opening?.status).toBe("open"),
    PATIENTLY,
  );
  expect(await result.current.opening.library.found.list(10)).toMatchObject([
    { id: shot.id },
  ]);
});
