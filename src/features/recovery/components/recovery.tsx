import { useState } from "react";
import { Button } from "../../../components/button";
import { FrontPage } from "../../../components/front-page";
import { OverlayHost } from "../../../components/overlay/overlay-host";
import { Text } from "../../../components/text";
import { reasonFor } from "../../../core/errors";
import { LibraryProvider } from "../../../core/library/hooks/use-library";
import type { Library } from "../../../core/library/library";
import type { Opening } from "../../../core/library/open-library";
import { LockGate } from "../../lock/components/lock-gate";
import { DamagedDatabaseScreen } from "../screens/damaged-database-screen";
import { UnreadableKeyScreen } from "../screens/unreadable-key-screen";
import { SuccessorImport } from "./successor-import";

interface Props {
  readonly problem: Exclude<Opening, { status: "open" | "needs-passcode" }>;
  readonly onRetry: () => void;
}

/** What the app shows in place of a library that it can't open. */
export function Recovery({ problem, onRetry }: Props) {
  const [successor, setSuccessor] = useState<Library | null>(null);

  if (successor) {
    return (
      <LibraryProvider value={successor}>
        <LockGate startsOpen>
          <OverlayHost>
            <SuccessorImport onDone={onRetry} />
          </OverlayHost>
        </LockGate>
      </LibraryProvider>
    );
  }
  if (problem.status === "key-unreadable") {
    return (
      <OverlayHost>
        <UnreadableKeyScreen onRetry={onRetry} onRestoreInto={setSuccessor} />
      </OverlayHost>
    );
  }
  if (problem.status === "damaged") {
    return (
      <OverlayHost>
        <DamagedDatabaseScreen onRetry={onRetry} />
      </OverlayHost>
    );
  }
  return (
    <FrontPage
      title="Can't open the library"
      caption="Nothing was changed."
      actions={<Button label="Retry" look="filled" onPress={onRetry} />}
    >
      <Text role="alert" color="second">
        {problem.status === "failed"
          ? reasonFor(problem.error)
          : "A newer version of Macule has used this library. Update the app to open it."}
      </Text>
    </FrontPage>
  );
}
