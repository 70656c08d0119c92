import type { Device } from "../../src/core/device/device";
import { changeSettings } from "../../src/core/library/edits/settings-edits";
import type { Library } from "../../src/core/library/library";
import { openLibrary } from "../../src/core/library/open-library";
import { refreshSnapshot } from "../../src/features/recovery/data/daily-snapshot";
import { addBenchCases } from "./bench-cases";
import { fillDemo } from "./demo-library";
import { fillGenerated } from "./generated-library";
import { fillManyLesions } from "./many-lesions";

const LIBRARIES: Record<string, (library: Library) => Promise<void>> = {
  empty: async () => {},
  demo: fillDemo,
  lesions: fillManyLesions,
  small: (library) => fillGenerated(library, 200),
  large: (library) => fillGenerated(library, 2000),
  bench: addBenchCases,
};

/** Leaves a library that holds any patient as it is. Only "bench" adds to one. */
export async function fillLibrary(device: Device, name: string) {
  const fill = LIBRARIES[name];
  if (!fill) return;
  const opening = await openLibrary(device);
  if (opening.status !== "open") return;
  const { library } = opening;
  if (name === "bench" || (await library.records.countPatients({})) === 0) {
    await fill(library);
    await changeSettings(library, { disclaimerSeen: true, lockEnabled: false });
    await refreshSnapshot(library);
  }
  await library.close();
}
