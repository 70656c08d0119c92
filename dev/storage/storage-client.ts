import { wrap } from "comlink";
import type { Storage } from "./storage-worker";

export const storage = wrap<Storage>(
  new Worker(new URL("./storage-worker.ts", import.meta.url)),
);
