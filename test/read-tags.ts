import * as ExifReader from "exifreader";

/** What says how to draw the picture, and what only points to other tags. */
const STRUCTURE = ["file", "pngFile", "icc", "composite"];
const POINTER = "Exif IFD Pointer";

/** A file as ExifReader sees it: its format, and every tag beyond its structure. */
export function readTags(file: Uint8Array) {
  const groups = ExifReader.load(Buffer.from(file), {
    expanded: true,
    includeUnknown: true,
  });
  const tags = Object.entries(groups)
    .filter(([group]) => !STRUCTURE.includes(group))
    .flatMap(([, group]) => Object.entries(group))
    .filter(([name]) => name !== POINTER && !(name in (groups.pngFile ?? {})))
    .map(([name, tag]) => [
      name,
      name === "Orientation" ? tag.value : (tag?.description ?? tag),
    ]);
  return {
    format: groups.file.FileType.value,
    profile: groups.icc?.["ICC Description"]?.description,
    tags: Object.fromEntries(tags),
  };
}
