import { useEffect, useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";
import { Covered, useBackButton } from "../../../components/cover";
import { useDevice } from "../../../core/device-context";
import {
  useLibrary,
  useSetting,
} from "../../../core/library/hooks/use-library";
import { whatShows } from "../domain/lock-machine";
import { LockScreen } from "../screens/lock-screen";
import { createLock, LockProvider } from "../store/lock-store";
import { Curtain } from "./curtain";
import { TopLayer } from "./top-layer";

interface Props {
  /** For a caller that has only just authenticated the owner itself. */
  readonly startsOpen?: boolean;
  readonly children: ReactNode;
}

/**
 * Mounts its children at the first unlock. From then on it only covers them,
 * so that each screen, dialog and running task is as it was after the next.
 */
export function LockGate({ startsOpen = false, children }: Props) {
  const device = useDevice();
  const library = useLibrary();
  const [lock] = useState(() => {
    const created = createLock(device, () => library.state.getState().settings);
    if (startsOpen) created.store.setState({ access: "open" });
    return created;
  });
  useEffect(() => lock.followPresence(), [lock]);

  const lockEnabled = useSetting("lockEnabled");
  const shows = useStore(lock.store, (state) => whatShows(state, lockEnabled));
  const locked = shows === "lock";
  const [entered, setEntered] = useState(!locked);
  if (shows === "library" && !entered) setEntered(true);

  // Back would otherwise reach the navigator underneath.
  useBackButton(() => {}, locked && entered);
  useEffect(() => {
    if (locked) Keyboard.dismiss();
  }, [locked]);

  return (
    <LockProvider value={lock}>
      {/* The curtain alone leaves the focus be, so a field keeps its keyboard through a short absence. */}
      <Covered by={locked ? "lock" : "none"}>{entered && children}</Covered>
      {shows !== "library" && (
        <TopLayer>{locked ? <LockScreen /> : <Curtain />}</TopLayer>
      )}
    </LockProvider>
  );
}
