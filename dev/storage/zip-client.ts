import { wrap, type Remote } from "comlink";
import type { Zip } from "../../src/core/device/zip";

/** Off the page's thread, as on a phone. A ZIP's memory goes with its worker. */
export function inZipWorker<T>(work: (zip: Remote<Zip>) => Promise<T>) {
  const worker = new Worker(new URL("./zip-worker.ts", import.meta.url));
  return work(wrap<Zip>(worker)).finally(() => worker.terminate());
}
