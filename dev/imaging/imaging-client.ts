import { wrap, type Remote } from "comlink";
import type { ImageRenderer } from "../../src/core/device/image-renderer";
import { useWorld } from "../world/world";
import type { Imaging } from "./imaging-worker";

const WORKERS = 3;
const workers: Remote<Imaging>[] = [];
let turn = 0;

/** The next of a few workers, each started when first needed. */
export function imaging(): Remote<Imaging> {
  turn = (turn + 1) % WORKERS;
  return (workers[turn] ??= wrap<Imaging>(
    new Worker(new URL("./imaging-worker.ts", import.meta.url)),
  ));
}

export const canvasRenderer: ImageRenderer = {
  canEncodeHeic: async () => useWorld.getState().encodesHeic,
  render: (jpeg, options) => imaging().render(jpeg, options),
};
