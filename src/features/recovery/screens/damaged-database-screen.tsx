import { useEffect, useState } from "react";
import { Button } from "../../../components/button";
import { FrontPage } from "../../../components/front-page";
import { Text } from "../../../components/text";
import { useAction } from "../../../components/use-action";
import { useDevice } from "../../../core/device-context";
import { reasonFor } from "../../../core/errors";
import { countOf } from "../../../core/text/quantities";
import { formatDay } from "../../../core/time/display";
import { useRecoveryConsent } from "../components/use-recovery-consent";
import {
  describeSnapshot,
  restoreSnapshot,
  type SnapshotSummary,
} from "../data/snapshot-restore";

type Offer =
  | { readonly status: "looking" | "failed"; readonly words: string }
  | {
      readonly status: "ready";
      readonly words: string;
      readonly action: string;
    };

function offerFor(snapshot: SnapshotSummary | null): Offer {
  if (snapshot === null) {
    return {
      status: "ready",
      action: "Rebuild the library",
      words:
        "There is no usable snapshot. Macule can start with empty records: you can then import your latest export, and file the remaining photos again.",
    };
  }
  const { patients, images, latestImageOn } = snapshot;
  const latest = latestImageOn
    ? `, the latest from ${formatDay(latestImageOn)}`
    : "";
  return {
    status: "ready",
    action: "Restore the snapshot",
    words: `The last good snapshot holds ${countOf(patients, "patient")} and ${countOf(images, "image")}${latest}. Newer photos will be offered for filing again.`,
  };
}

export function DamagedDatabaseScreen({
  onRetry,
}: {
  readonly onRetry: () => void;
}) {
  const device = useDevice();
  const consent = useRecoveryConsent();
  const { run, busy } = useAction();
  const [offer, setOffer] = useState<Offer>({
    status: "looking",
    words: "Looking for a snapshot…",
  });

  useEffect(() => {
    describeSnapshot(device).then(
      (snapshot) => setOffer(offerFor(snapshot)),
      (error: unknown) =>
        setOffer({ status: "failed", words: reasonFor(error) }),
    );
  }, [device]);

  async function restore(reason: string) {
    if (
      (await consent(reason)) &&
      (await run("Couldn't restore the library", () => restoreSnapshot(device)))
    )
      onRetry();
  }

  return (
    <FrontPage
      title="Can't open the library"
      caption="No photo was deleted."
      actions={
        <>
          <Button
            label="Retry"
            disabled={busy || offer.status === "looking"}
            onPress={onRetry}
          />
          {offer.status === "ready" && (
            <Button
              label={offer.action}
              look="filled"
              disabled={busy}
              onPress={() => restore(offer.action)}
            />
          )}
        </>
      }
    >
      <Text role="heading" variant="section">
        The library's records are damaged
      </Text>
      <Text color="second">
        The photos are stored apart from the records of patients and lesions.
        The damaged records will be set aside, not deleted.
      </Text>
      <Text role="status" color="second">
        {offer.words}
      </Text>
    </FrontPage>
  );
}
