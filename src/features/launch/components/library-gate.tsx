import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect, useState, type ReactNode } from "react";
import { Button } from "../../../components/button";
import { Ground } from "../../../components/ground";
import { Notice } from "../../../components/notice";
import { Waiting } from "../../../components/waiting";
import { useDevice } from "../../../core/device-context";
import { LibraryProvider } from "../../../core/library/hooks/use-library";
import { openLibrary, type Opening } from "../../../core/library/open-library";

export function LibraryGate({ children }: { readonly children: ReactNode }) {
  const device = useDevice();
  const [opening, setOpening] = useState<Opening | null>(null);
  useEffect(() => {
    if (opening === null) void openLibrary(device).then(setOpening);
  }, [device, opening]);

  if (opening?.status === "open") {
    return (
      <LibraryProvider value={opening.library}>{children}</LibraryProvider>
    );
  }
  return (
    <Ground>
      {opening === null ? (
        <Waiting label="Opening the library…" />
      ) : (
        <Notice
          icon={CircleAlert}
          title="Couldn't open the library"
          message="Nothing was changed."
        >
          <Button
            label="Retry"
            look="filled"
            onPress={() => setOpening(null)}
          />
        </Notice>
      )}
    </Ground>
  );
}
