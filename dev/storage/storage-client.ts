import { wrap, type Remote } from "comlink";
import type { Storage } from "./storage-worker";

const startWorker = () =>
  wrap<Storage>(new Worker(new URL("./storage-worker.ts", import.meta.url)));

export const storage = startWorker();

let second: Remote<Storage> | undefined;

/** On a phone each database has a thread, so checking a copy holds up no query. */
export const draftStorage = () => (second ??= startWorker());

export async function wipeStorage() {
  await second?.closeDatabases();
  await storage.closeDatabases();
  await Promise.all(
    (await storage.list("")).map((name) => storage.remove(name)),
  );
}
