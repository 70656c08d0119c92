import type { Device } from "../../../core/device/device";

/** All that reading or writing an export needs, on a phone or a computer. */
export type ExportPorts = Pick<Device, "crypto" | "encoding" | "files" | "zip">;

export interface Progress {
  readonly step:
    | "preparing"
    | "writing"
    | "verifying"
    | "opening"
    | "reading"
    | "saving"
    | "stopping";
  /** In bytes while writing, verifying or opening; otherwise in images. */
  readonly done: number;
  readonly total: number;
}

export const PREPARING: Progress = { step: "preparing", done: 0, total: 0 };

export function fractionOf({ done, total }: Progress): number {
  return total > 0 ? done / total : 0;
}

export class CancelledError extends Error {}

/** Long work, as its owner follows it. */
export interface Job {
  report(progress: Progress): void;
  /** Throws `CancelledError` once the user has cancelled. */
  stopIfCancelled(): void;
}

export const UNWATCHED: Job = { report() {}, stopIfCancelled() {} };
