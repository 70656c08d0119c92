import { wrap, type Remote } from "comlink";
import type {
  ImageRenderer,
  RenderOptions,
} from "../../src/core/device/image-renderer";
import { useWorld } from "../world/world";
import type { Imaging } from "./imaging-worker";

const WORKERS = 3;
let workers: Remote<Imaging>[] | undefined;
let turn = 0;

const startWorker = () =>
  new Worker(new URL("./imaging-worker.ts", import.meta.url));

/** The next of a few workers, which all start when the first is needed. */
export function imaging(): Remote<Imaging> {
  workers ??= Array.from({ length: WORKERS }, () =>
    wrap<Imaging>(startWorker()),
  );
  turn = (turn + 1) % WORKERS;
  return workers[turn]!;
}

/** The HEIC encoder blocks its worker for seconds, and never gives memory back. */
function renderInOwnWorker(jpeg: Uint8Array, options: RenderOptions) {
  const worker = startWorker();
  return wrap<Imaging>(worker)
    .render(jpeg, options)
    .finally(() => worker.terminate());
}

export const canvasRenderer: ImageRenderer = {
  canEncodeHeic: async () => useWorld.getState().encodesHeic,
  render: (jpeg, options) =>
    options.format === "heic"
      ? renderInOwnWorker(jpeg, options)
      : imaging().render(jpeg, options),
};
