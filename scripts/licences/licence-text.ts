import { readFileSync } from "node:fs";

export interface Work {
  readonly name: string;
  /** Its SPDX identifier. */
  readonly licence: string;
  readonly text: string;
}

export const readText = (path: string) => readFileSync(path, "utf8");

function passage(path: string, pattern: RegExp): string {
  const found = pattern.exec(readText(`node_modules/${path}`));
  if (!found) throw new Error(`${path} no longer holds its licence`);
  return found[0].replace(/^\/\/ ?/gm, "");
}

/** The standard wordings, each read from a package that carries it. */
const TERMS = {
  MIT: passage("react/LICENSE", /Permission is hereby.*/s),
  "Apache-2.0": passage(
    "react-native-quick-crypto/deps/blake3/LICENSE_A2",
    /Apache License.*END OF TERMS AND CONDITIONS/s,
  ),
  "BSD-3-Clause": passage(
    "react-native-webgpu/cpp/webgpu/webgpu_cpp.h",
    /Redistribution and use.*?SUCH DAMAGE\./s,
  ),
};

/** For a work that comes with no licence file. */
export function underTerms(
  name: string,
  licence: keyof typeof TERMS,
  holder: string,
): Work {
  return { name, licence, text: `Copyright ${holder}\n\n${TERMS[licence]}` };
}

/** Undoes a text file's line wrapping, so that it can wrap to any screen. */
export function paragraphsOf(text: string): string[] {
  return text
    .replace(/^\s*[-=]{3,}\s*$/gm, "")
    .split(/\n\s*\n|\n(?=\s*\* )/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter(Boolean);
}
