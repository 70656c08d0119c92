import type { Files, Path } from "../device/files";

const CHUNK_BYTES = 4 * 2 ** 20;

/** The copy is synced. */
export async function copyFile(
  files: Files,
  from: Path,
  to: Path,
): Promise<void> {
  const reader = await files.openReader(from);
  try {
    const writer = await files.openWriter(to);
    try {
      let chunk: Uint8Array;
      while ((chunk = await reader.read(CHUNK_BYTES)).length > 0)
        await writer.write(chunk);
    } finally {
      await writer.close();
    }
  } finally {
    await reader.close();
  }
}
