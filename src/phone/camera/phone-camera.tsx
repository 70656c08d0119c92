import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState, StyleSheet, View } from "react-native";
import type { callback } from "react-native-nitro-modules";
import type {
  NativePreviewView,
  PreviewView,
  VisionCamera,
} from "react-native-vision-camera";
import type {
  CameraPort,
  CameraPreviewProps,
  Zoom,
} from "../../core/device/camera";
import { driveCamera, type CameraDriver } from "./camera-driver";
import type { LensOf } from "./lens";
import { becomesTrue } from "./waiting";

export interface CameraLibrary {
  readonly library: typeof VisionCamera;
  readonly NativePreview: typeof NativePreviewView;
  readonly callback: typeof callback;
  readonly lensOf: LensOf;
}

/** How much of the frame's width and height is in sight. */
const IN_SIGHT: Record<Zoom, number> = { "1x": 1, "2x": 0.5 };
const LENS_CHECK_MS = 300;
const QUESTION_CLOSES_MS = 3000;

/** The library wakes the system's camera service as it loads, so `load` waits for first use. */
export function createPhoneCamera(
  load: () => CameraLibrary,
  openSystemSettings: () => void,
): CameraPort {
  function Preview({ active, settings, onReady, onError }: CameraPreviewProps) {
    const view = useRef<PreviewView>(null);
    const size = useRef({ width: 0, height: 0 });
    const driver = useRef<CameraDriver>(null);
    const [{ NativePreview, hybridRef, hardware }] = useState(() => {
      const { library, NativePreview, callback, lensOf } = load();
      return {
        NativePreview,
        hybridRef: callback(
          (native: PreviewView) => void (view.current = native),
        ),
        hardware: { library, lensOf, preview: library.createPreviewOutput() },
      };
    });

    const ready = useEffectEvent(onReady);
    const fail = useEffectEvent(onError);
    const locate = useEffectEvent((x: number, y: number) => {
      const inFrame = (at: number) =>
        0.5 + (at - 0.5) * IN_SIGHT[settings.zoom];
      const { width, height } = size.current;
      return view.current?.createMeteringPoint(
        inFrame(x) * width,
        inFrame(y) * height,
      );
    });

    useEffect(() => {
      const started = driveCamera(hardware, {
        onReady: (camera) => ready(camera),
        onError: (error) => fail(error),
        meteringPointAt: ({ x, y }) => locate(x, y),
      });
      driver.current = started;
      const watch = setInterval(() => started.keepMainLens(), LENS_CHECK_MS);
      return () => {
        clearInterval(watch);
        void started.close();
      };
    }, [hardware]);

    useEffect(
      () => driver.current?.want({ active, settings }),
      [active, settings],
    );

    return (
      <View style={[styles.window, !active && styles.stopped]}>
        <NativePreview
          style={styles[settings.zoom]}
          previewOutput={hardware.preview}
          hybridRef={hybridRef}
          resizeMode="cover"
          // Android's faster surface can be neither clipped nor faded.
          implementationMode="compatible"
          onLayout={({ nativeEvent }) =>
            void (size.current = nativeEvent.layout)
          }
        />
      </View>
    );
  }

  return {
    Preview,
    openSystemSettings,

    async requestPermission() {
      const { library } = load();
      // Asking again would pause an Android app for a moment, and so could lock it.
      const granted =
        library.cameraPermissionStatus === "not-determined"
          ? await library.requestCameraPermission()
          : library.cameraPermissionStatus === "authorized";
      // iOS answers while its question is still closing. A preview made then lies on its side.
      await becomesTrue(
        QUESTION_CLOSES_MS,
        () => AppState.currentState !== "inactive",
      );
      return granted;
    },
  };
}

const styles = StyleSheet.create({
  window: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
  // A stopped camera goes on showing its last frame.
  stopped: { opacity: 0 },
  "1x": { position: "absolute", inset: 0 },
  "2x": { position: "absolute", inset: "-50%" },
});
