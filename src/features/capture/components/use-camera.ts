import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState, useSyncExternalStore } from "react";
import { useCover } from "../../../components/cover";
import { useDevice } from "../../../core/device-context";
import type { RunningCamera } from "../../../core/device/camera";

export interface Camera {
  readonly status: "asking" | "denied" | "failed" | "allowed";
  /** Only while the user can see it. */
  readonly active: boolean;
  /** Null until it first starts. */
  readonly running: RunningCamera | null;
  readonly onReady: (camera: RunningCamera) => void;
  readonly onError: () => void;
  readonly retry: () => void;
}

export function useCamera(): Camera {
  const { camera, presence } = useDevice();
  const [status, setStatus] = useState<Camera["status"]>("asking");
  const [running, setRunning] = useState<RunningCamera | null>(null);
  const focused = useIsFocused();
  const locked = useCover() === "lock";
  const away = useSyncExternalStore(
    presence.subscribe,
    () => presence.current() === "background",
  );

  const retry = useCallback(() => setStatus("asking"), []);
  const onError = useCallback(() => {
    setRunning(null);
    setStatus("failed");
  }, []);

  useEffect(() => {
    if (status !== "asking") return;
    camera
      .requestPermission()
      .then((allowed) => setStatus(allowed ? "allowed" : "denied"), onError);
  }, [camera, status, onError]);

  useEffect(() => {
    // Unlocking also sends the app away and back.
    if (locked || status === "allowed" || status === "asking") return;
    // Android's own question sends the app away and back, so only a leave that
    // began after the answer counts. Otherwise it would ask without end.
    let left = false;
    return presence.subscribe((state) => {
      if (state === "background") left = true;
      else if (state === "active" && left) retry();
    });
  }, [presence, status, locked, retry]);

  const active = status === "allowed" && focused && !locked && !away;
  return { status, active, running, onReady: setRunning, onError, retry };
}
