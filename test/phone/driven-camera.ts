import { driveCamera } from "../../src/phone/camera/camera-driver";

export const AUTO = {
  zoom: "1x",
  focusPosition: null,
  exposureBias: null,
  whiteBalanceKelvin: null,
  tint: null,
};
export const BY_HAND = {
  focusPosition: 0.25,
  exposureBias: 0.5,
  whiteBalanceKelvin: 5200,
  tint: -12,
};

let driver;

export async function finished(work?) {
  work?.catch(() => {});
  await jest.runAllTimersAsync();
  return work;
}

export async function start(double, settings = AUTO) {
  const [onReady, onError] = [jest.fn(), jest.fn()];
  driver = driveCamera(
    { ...double, preview: {} },
    { onReady, onError, meteringPointAt: (point) => point },
  );
  driver.want({ active: true, settings });
  await finished();
  const camera = onReady.mock.lastCall?.[0];
  const shoot = (changes = {}) =>
    finished(camera.takePhoto({ ...AUTO, ...changes }));
  return { ...double, driver, camera, shoot, onReady, onError };
}

export const closeCamera = () => finished(driver.close());
