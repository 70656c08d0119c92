import type { Files } from "../device/files";
import { Refusal } from "../errors";
import { formatBytes } from "../text/quantities";

/** Left free, so that deleting always has room to commit. */
const RESERVE_BYTES = 200e6;

export async function requireRoom(files: Files, bytes: number): Promise<void> {
  const missing = bytes + RESERVE_BYTES - (await files.freeBytes());
  if (missing > 0) {
    throw new Refusal(
      `This phone's storage is almost full. Free at least ${formatBytes(missing)}, then try again.`,
    );
  }
}
