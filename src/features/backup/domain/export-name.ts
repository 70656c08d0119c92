import { nameStamp } from "../../sharing/domain/file-names";
import type { Manifest } from "./manifest";

const UNFINISHED = ".unfinished";
const LEFTOVER = /^Macule_\d{8}-\d{6}[\w-]*\.skx\.unfinished$/;

/** "Macule_20261103-172000.skx". It says nothing of any patient. */
export function exportName(
  { createdAt, scope }: Pick<Manifest, "createdAt" | "scope">,
  taken: readonly string[],
): string {
  const stem = `Macule_${nameStamp(createdAt)}${scope === "partial" ? "_partial" : ""}`;
  const used = new Set(taken.map((name) => name.toLowerCase()));
  for (let copy = 1; ; copy += 1) {
    const name = `${stem}${copy > 1 ? `-${copy}` : ""}.skx`;
    const names = [name, unfinishedName(name)];
    if (!names.some((each) => used.has(each.toLowerCase()))) return name;
  }
}

/** What an export is called until it has been read back. */
export function unfinishedName(name: string): string {
  return name + UNFINISHED;
}

export function isUnfinishedName(name: string): boolean {
  return LEFTOVER.test(name);
}
