import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";
import { useDevice } from "../../../core/device-context";
import type { Device } from "../../../core/device/device";
import { openLibrary, type Opening } from "../../../core/library/open-library";

interface OpeningState {
  /** Null while it opens. */
  readonly opening: Opening | null;
  readonly reopen: () => void;
}

function startOpening(device: Device) {
  const store = createStore<OpeningState>((_, get) => ({
    opening: null,
    reopen() {
      const { opening } = get();
      if (opening && opening.status !== "open") void open();
    },
  }));

  async function open() {
    store.setState({ opening: null });
    const opening = await openLibrary(device);
    store.setState({ opening });
    if (opening.status !== "open") return;

    const { library } = opening;
    await library.database.whenDamaged;
    await library.close().catch(() => {});
    store.setState({ opening: { status: "damaged" } });
  }

  void open();
  return store;
}

// Android can mount the app again without restarting its JavaScript. That must
// not count as a launch, which would discard the unsaved shots.
const openings = new WeakMap<Device, ReturnType<typeof startOpening>>();

/** Opens the library once, and gives it up if it proves damaged while in use. */
export function useOpening(): OpeningState {
  const device = useDevice();
  const store = openings.get(device) ?? startOpening(device);
  openings.set(device, store);
  return useStore(store);
}
