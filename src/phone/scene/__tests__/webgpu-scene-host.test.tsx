import { useThree } from "@react-three/fiber";
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { Text } from "react-native";
import { CrashGuard } from "../../../components/crash-guard";
import { WebGpuSceneHost } from "../webgpu-scene-host";

const mockGpu = {
  calls: [],
  renderers: [],
  devices: [],
  init: jest.fn(),
  render: jest.fn(),
};

jest.mock("react-native-webgpu", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  return {
    Canvas({ ref, onLayout }) {
      useImperativeHandle(ref, () => ({
        getContext: () => ({
          canvas: {},
          present: () => mockGpu.calls.push("present"),
        }),
      }));
      return <View testID="canvas" onLayout={onLayout} />;
    },
  };
});

jest.mock("three/webgpu", () => ({
  WebGPURenderer: function WebGPURenderer({ canvas }) {
    new FinalizationRegistry(() => {}).register(canvas, 0);
    let isNewFrame = false;
    const renderer = {
      domElement: canvas,
      init: async () => mockGpu.init(),
      updateFrame: () => (isNewFrame = true),
      render() {
        mockGpu.render();
        mockGpu.calls.push(isNewFrame ? "render" : "render with stale values");
        isNewFrame = false;
      },
      setPixelRatio: jest.fn(),
      setSize: jest.fn(),
      dispose: jest.fn(),
    };
    mockGpu.renderers.push(renderer);
    return renderer;
  },
}));

const FRAME = ["render", "present"];
const UNHURRIED = { timeout: 20_000 };
const adapter = {
  async requestDevice() {
    mockGpu.devices.push({ destroy: jest.fn() });
    return mockGpu.devices.at(-1);
  },
};
let scene;

function Scene() {
  scene = useThree();
  return null;
}

const layOut = (width = 300) =>
  fireEvent(screen.getByTestId("canvas"), "layout", {
    nativeEvent: { layout: { width, height: 200 } },
  });
const until = (check) => waitFor(check, UNHURRIED);
const framesDrawn = (count) =>
  until(() => expect(mockGpu.calls).toEqual(Array(count).fill(FRAME).flat()));

function start(requestAdapter = async () => adapter) {
  globalThis.navigator = { gpu: { requestAdapter } };
  render(
    <CrashGuard fallback={() => <Text>Unavailable</Text>}>
      <WebGpuSceneHost>
        <Scene />
      </WebGpuSceneHost>
    </CrashGuard>,
  );
  layOut();
}

beforeEach(() => {
  // As on Hermes.
  delete globalThis.FinalizationRegistry;
  Object.assign(mockGpu, {
    calls: [],
    renderers: [],
    devices: [],
    init: jest.fn(),
    render: jest.fn(),
  });
  // @react-three/fiber uses a class that three warns about.
  jest.spyOn(console, "warn").mockImplementation(() => {});
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
});

test("presents each frame, and draws again only on a change", async () => {
  start();
  await framesDrawn(1);
  expect(scene.frameloop).toBe("demand");
  expect(scene.camera.isOrthographicCamera).toBe(true);

  scene.invalidate();
  await framesDrawn(2);

  layOut(180);
  await framesDrawn(3);
  expect(mockGpu.renderers).toHaveLength(1);
  expect(mockGpu.renderers[0].setSize).toHaveBeenLastCalledWith(
    180,
    200,
    false,
  );
});

test("frees the renderer and the device on unmounting", async () => {
  start();
  await framesDrawn(1);
  scene.invalidate();
  screen.unmount();
  await until(() =>
    expect(mockGpu.devices[0].destroy).toHaveBeenCalledTimes(1),
  );
  expect(mockGpu.renderers[0].dispose).toHaveBeenCalledTimes(1);
  expect(mockGpu.calls).toEqual(FRAME);
});

test("frees a device that arrives after the canvas has gone", async () => {
  let arrive;
  start(() => new Promise((resolve) => (arrive = resolve)));
  screen.unmount();
  arrive(adapter);
  await until(() => expect(mockGpu.devices[0].destroy).toHaveBeenCalled());
  expect(mockGpu.calls).toEqual([]);
});

test("is unavailable without an adapter", async () => {
  start(async () => null);
  await screen.findByText("Unavailable", {}, UNHURRIED);
  expect(mockGpu.renderers).toEqual([]);
});

test("is unavailable, and frees the device, when the renderer can't start", async () => {
  mockGpu.init.mockRejectedValue(new Error("Out of memory"));
  start();
  await screen.findByText("Unavailable", {}, UNHURRIED);
  expect(mockGpu.devices[0].destroy).toHaveBeenCalled();
});

test("starts again on a new device after a loss or a failed frame, but not for ever", async () => {
  start();
  await framesDrawn(1);
  await act(async () => mockGpu.renderers[0].onDeviceLost());
  layOut();
  await framesDrawn(2);

  mockGpu.render.mockImplementationOnce(() => {
    throw new Error("getCurrentTexture() failed to acquire a texture");
  });
  scene.invalidate();
  await until(() => expect(mockGpu.renderers).toHaveLength(3));
  layOut();
  await framesDrawn(3);

  await act(async () => mockGpu.renderers[2].onDeviceLost());
  expect(screen.getByText("Unavailable")).toBeTruthy();
  expect(
    mockGpu.devices.map(({ destroy }) => destroy.mock.calls.length),
  ).toEqual([1, 1, 1]);
});
