import { useEffect, useState } from "react";
import { useDevice } from "../../../core/device-context";
import { openLibrary, type Opening } from "../../../core/library/open-library";
import { rescueUnsavedShots } from "../../recovery/data/rescue-shots";

/** Opens the library, and gives it up if it proves damaged while in use. Null while opening. */
export function useOpening() {
  const device = useDevice();
  const [opening, setOpening] = useState<Opening | null>(null);

  useEffect(() => {
    if (opening === null) void openLibrary(device).then(setOpening);
    if (opening?.status !== "open") return;
    const { library } = opening;
    void library.database.whenDamaged.then(async () => {
      await Promise.allSettled([
        library.close(),
        rescueUnsavedShots(device.files, library.paths),
      ]);
      setOpening({ status: "damaged" });
    });
  }, [device, opening]);

  return { opening, reopen: () => setOpening(null) };
}
