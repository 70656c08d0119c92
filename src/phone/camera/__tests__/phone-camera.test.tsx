import { act, render } from "@testing-library/react-native";
import { useEffect } from "react";
import { AppState } from "react-native";
import { createCameraDouble } from "../../../../test/phone/vision-camera-double";
import { createPhoneCamera } from "../phone-camera";

const AUTO = {
  focusPosition: null,
  exposureBias: null,
  whiteBalanceKelvin: null,
  tint: null,
};

/** Lays itself out in a parent of 400 by 300. */
function NativePreview({ style, hybridRef, onLayout }) {
  useEffect(() => {
    const scale = 1 - (2 * parseFloat(style.inset)) / 100;
    hybridRef({ createMeteringPoint: (x, y) => ({ x, y }) });
    onLayout({
      nativeEvent: { layout: { width: 400 * scale, height: 300 * scale } },
    });
  });
  return null;
}

const cameraOn = (double) =>
  createPhoneCamera(
    () => ({ ...double, NativePreview, callback: (plain) => plain }),
    () => {},
  );

const finish = () => act(() => jest.advanceTimersByTimeAsync(5000));

it.each([
  ["1x", { x: 0, y: 300 }],
  ["2x", { x: 200, y: 450 }],
])(
  "at %s, finds a tap on the preview's corner in the frame",
  async (zoom, inFrame) => {
    jest.useFakeTimers();
    const double = createCameraDouble("ios");
    const { Preview } = cameraOn(double);
    const onReady = jest.fn();
    const { unmount } = render(
      <Preview
        active
        settings={{ ...AUTO, zoom }}
        onReady={onReady}
        onError={() => {}}
      />,
    );
    await finish();

    void onReady.mock.lastCall[0].focusAt({ x: 0, y: 1 });
    await finish();
    expect(double.controller.focusTo.mock.lastCall[0]).toEqual(inFrame);

    unmount();
    await finish();
    expect(double.session.isRunning).toBe(false);
  },
);

it("returns to the main lens with no touch, and stops watching once it has gone", async () => {
  jest.useFakeTimers();
  const double = createCameraDouble("android");
  const { Preview } = cameraOn(double);
  const { unmount } = render(
    <Preview
      active
      settings={{ ...AUTO, zoom: "1x" }}
      onReady={() => {}}
      onError={() => {}}
    />,
  );
  await finish();

  double.world.isCloseUp = true;
  await finish();
  expect(double.manualLens.reading.focalLength).toBe(6.8);

  unmount();
  await finish();
  expect(jest.getTimerCount()).toBe(0);
});

it.each([
  ["not-determined", true, 1],
  ["authorized", true, 0],
  ["denied", false, 0],
  ["restricted", false, 0],
])(
  "with permission %s, answers %s after %d questions",
  async (cameraPermissionStatus, granted, questions) => {
    const library = {
      cameraPermissionStatus,
      requestCameraPermission: jest.fn(async () => true),
    };
    expect(await cameraOn({ library }).requestPermission()).toBe(granted);
    expect(library.requestCameraPermission).toHaveBeenCalledTimes(questions);
  },
);

it("gives its answer only once the system's question has closed", async () => {
  jest.useFakeTimers();
  const library = {
    cameraPermissionStatus: "not-determined",
    requestCameraPermission: async () => true,
  };
  const answered = jest.fn();
  AppState.currentState = "inactive";
  void cameraOn({ library }).requestPermission().then(answered);
  await jest.advanceTimersByTimeAsync(400);
  expect(answered).not.toHaveBeenCalled();

  AppState.currentState = "active";
  await jest.advanceTimersByTimeAsync(100);
  expect(answered).toHaveBeenCalledWith(true);
});
