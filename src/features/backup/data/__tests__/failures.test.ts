import {
  aLesion,
  anImage,
  aPatient,
  somePhotoBytes,
} from "../../../../../test/builders";
import {
  exportBytes,
  importBytes,
  libraryWith,
  PASSWORD,
  quickCrypto,
} from "../../../../../test/exports";
import {
  atEveryCall,
  expectAllOrNothing,
  FAULTS,
} from "../../../../../test/faults";
import { openTestLibrary } from "../../../../../test/test-library";
import { exportLibrary, recordExport } from "../export-library";
import { importLibrary } from "../import-library";
import { UNWATCHED } from "../job";
import { scratchDestination } from "../places";
import { openExport } from "../read-export";

const ports = { crypto: quickCrypto };
let phone, file;

beforeAll(async () => {
  const chart = (label) => {
    const patient = aPatient({ label, lastLesionNumber: 1 });
    const lesion = aLesion(patient);
    return {
      patient,
      lesion,
      image: { ...anImage(lesion), jpeg: somePhotoBytes() },
    };
  };
  const libraryOf = (...charts) =>
    libraryWith({
      patients: charts.map(({ patient }) => patient),
      lesions: charts.map(({ lesion }) => lesion),
      images: charts.map(({ image }) => image),
    });
  const shared = chart("On both");
  file = await exportBytes(await libraryOf(shared, chart("In the file")));
  const library = await libraryOf(shared, chart("On the phone"));
  await library.close();
  phone = library.device;
});

// The export is on the phone's disk in these tests, so faults strike its calls too.
const exportToScratch = (library) =>
  exportLibrary(
    library,
    { password: PASSWORD },
    scratchDestination(library.device.files, "scratch/out"),
    UNWATCHED,
  );

describe.each(FAULTS)("with a fault (%s) at each call", (fault) => {
  it("an export leaves nothing behind, and marks all its images or none", () =>
    expectAllOrNothing(fault, {
      phone,
      ports,
      async act(library) {
        const finished = await exportToScratch(library);
        if (finished.findings.length > 0)
          throw new Error("The user starts again");
        await recordExport(library, finished);
      },
    }));

  it.each(["merge", "replace"])("%s happens whole or not at all", (mode) =>
    expectAllOrNothing(fault, {
      phone,
      ports,
      arrange: ({ device }) => device.files.write("scratch/in.skx", [file]),
      async act(library) {
        const { device } = library;
        const source = {
          size: file.length,
          openReader: () => device.files.openReader("scratch/in.skx"),
        };
        const opened = await openExport(device, source, PASSWORD, UNWATCHED);
        await importLibrary(library, opened, { mode }, UNWATCHED);
      },
    }),
  );
});

it.each(["error", "force-quit"])(
  "after any %s, a file with its final name holds all but the images that were named",
  async (fault) => {
    const reader = await libraryWith();
    let named;
    async function work(device, arm) {
      const { library } = await openTestLibrary(device);
      arm();
      named = (await exportToScratch(library)).findings[0]?.lines.length ?? 0;
    }
    for await (const { restarted, succeeded } of atEveryCall(
      fault,
      phone,
      work,
      ports,
    )) {
      const finished = Object.entries(restarted.disk.contents()).filter(
        ([path]) => path.endsWith(".skx"),
      );
      expect(finished).toHaveLength(Number(succeeded));
      for (const [, bytes] of finished) {
        expect((await importBytes(reader, bytes)).skipped).toBe(named);
      }
    }
  },
);
