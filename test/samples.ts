import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const folder = process.env.MACULE_SAMPLES;

/** Tests on the outside samples are skipped without them. */
export const hasSamples = Boolean(folder);

export function samplesIn(subfolder: string, ending = ".jpg") {
  if (!folder) return [];
  return readdirSync(path.join(folder, subfolder))
    .filter((name) => name.endsWith(ending))
    .map((name) => {
      const file = path.resolve(folder, subfolder, name);
      return { name, path: file, bytes: readFileSync(file) };
    });
}
