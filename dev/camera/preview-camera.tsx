import { useEffect, useEffectEvent, useRef, type CSSProperties } from "react";
import { useShallow } from "zustand/react/shallow";
import type {
  CameraPort,
  CameraPreviewProps,
} from "../../src/core/device/camera";
import { cameraLook } from "../fixtures/camera-look";
import { phone } from "../world/phone";
import { useWorld } from "../world/world";
import { startCamera } from "./start-camera";

/** About as wide as the preview is shown, which sets how far a blur reaches. */
const SHOWN_WIDTH = 480;

function Preview({ active, settings, onReady, onError }: CameraPreviewProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const hardware = useWorld(
    useShallow(({ cameraSource, sensorMegapixels, manualControls }) => ({
      cameraSource,
      sensorMegapixels,
      manualControls,
    })),
  );
  const ready = useEffectEvent(onReady);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    if (!active) return;
    let wanted = true;
    const starting = startCamera(canvas.current!, hardware).then(
      (started) => {
        if (wanted) ready(started.camera);
        return started;
      },
      (error: Error) => {
        if (wanted) fail(error);
      },
    );
    return () => {
      wanted = false;
      void starting.then((started) => started?.stop());
    };
  }, [active, hardware]);

  const { filter, cast } = cameraLook(settings, SHOWN_WIDTH);
  const scale = settings.zoom === "2x" ? "2" : "1";
  return (
    <div
      data-camera={active ? "running" : "stopped"}
      style={{ ...styles.frame, opacity: active ? 1 : 0 }}
    >
      <div style={{ ...styles.layer, filter, scale }}>
        <canvas ref={canvas} width={1200} style={styles.picture} />
      </div>
      <div
        style={{ ...styles.layer, background: cast, mixBlendMode: "multiply" }}
      />
    </div>
  );
}

export const previewCamera: CameraPort = {
  requestPermission: async () => useWorld.getState().cameraAllowed,
  /** The user leaves, allows the camera and comes back. */
  openSystemSettings() {
    phone.set({ cameraAllowed: true });
    phone.leaveFor(0);
  },
  Preview,
};

const styles = {
  frame: {
    position: "absolute",
    inset: 0,
    overflow: "clip",
    isolation: "isolate",
    background: "black",
  },
  layer: { position: "absolute", inset: 0 },
  picture: { width: "100%", height: "100%", objectFit: "contain" },
} satisfies Record<string, CSSProperties>;
