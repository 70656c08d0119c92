import type { ShareSheet } from "../../src/core/device/share-sheet";
import { storage } from "../storage/storage-client";
import { download } from "./download";

/** Chromium drops downloads that start faster than ten a second. */
const PAUSE_MS = 120;

export const downloadShareSheet: ShareSheet = {
  async offer(paths, type) {
    for (const [index, path] of paths.entries()) {
      if (index > 0)
        await new Promise((resume) => setTimeout(resume, PAUSE_MS));
      const file = await storage.blobAt(path);
      if (!file) throw new Error(`ENOENT: ${path}`);
      download(new Blob([await file.arrayBuffer()], { type }), file.name);
    }
    return { dismissed: false, stillReading: false };
  },
};
