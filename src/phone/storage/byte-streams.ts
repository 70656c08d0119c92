import { Mutex } from "async-mutex";
import type { InputFile, OutputFile } from "macule-native";
import type { ByteReader, ByteWriter } from "../../core/device/files";
import { exactBuffer } from "../array-buffer";
import type { StorageGate } from "./storage-gate";

/** Native calls run on a pool of threads, which would not keep them in order. */
function inTurn(gate: StorageGate): StorageGate["pass"] {
  const turns = new Mutex();
  return (work) => turns.runExclusive(() => gate.pass(work));
}

export function readerOf(file: InputFile, gate: StorageGate): ByteReader {
  const next = inTurn(gate);
  return {
    read: (count) => next(async () => new Uint8Array(await file.read(count))),
    close: () => next(() => file.close()),
  };
}

export function writerOf(file: OutputFile, gate: StorageGate): ByteWriter {
  const next = inTurn(gate);
  return {
    write: (bytes) => next(() => file.write(exactBuffer(bytes))),
    close: () => next(() => file.close()),
  };
}
