import type { ReactNode } from "react";
import { deferred } from "../../../components/deferred";
import { Ground } from "../../../components/ground";
import { Waiting } from "../../../components/waiting";
import { LibraryProvider } from "../../../core/library/hooks/use-library";
import { NoPasscodeScreen } from "../../lock/screens/no-passcode-screen";
import { DailySnapshot } from "../../recovery/data/daily-snapshot";
import { DiscardedShotsProvider } from "./discarded-shots";
import { useOpening } from "../store/use-opening";

const Recovery = deferred(
  async () => (await import("../../recovery/components/recovery")).Recovery,
);

export function LibraryGate({ children }: { readonly children: ReactNode }) {
  const { opening, reopen } = useOpening();
  if (opening === null) {
    return (
      <Ground>
        <Waiting label="Opening the library…" />
      </Ground>
    );
  }
  if (opening.status === "needs-passcode")
    return <NoPasscodeScreen onPasscodeSet={reopen} />;
  if (opening.status !== "open")
    return <Recovery problem={opening} onRetry={reopen} />;
  return (
    <LibraryProvider value={opening.library}>
      <DiscardedShotsProvider count={opening.discardedShots}>
        {children}
      </DiscardedShotsProvider>
      <DailySnapshot />
    </LibraryProvider>
  );
}
