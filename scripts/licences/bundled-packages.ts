import { execFileSync } from "node:child_process";
import { mkdirSync, readdirSync } from "node:fs";
import manifest from "../../package.json";
import { readText, underTerms, type Work } from "./licence-text";

const SCRATCH = "node_modules/.cache/licences";

/** MIT packages that are published without their licence file. */
const HOLDERS: Record<string, string> = {
  "@react-three/fiber": "2019-2025 Poimandres",
  "react-native-nitro-image": "2025 Marc Rousavy",
  "react-native-nitro-modules": "Marc Rousavy",
  "react-native-quick-crypto": "2021 Margelo GmbH",
  "react-native-vision-camera": "2025 Marc Rousavy",
  "metro-runtime": "Meta Platforms, Inc. and affiliates",
};

/** The folder of each package that has code in a platform's release bundle. */
function foldersInBundle(platform: string): string[] {
  const bundle = `${SCRATCH}/${platform}.js`;
  execFileSync(
    "npx",
    [
      "react-native",
      "bundle",
      `--platform=${platform}`,
      "--dev=false",
      "--minify=false",
      "--entry-file=index.js",
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
    ],
    { stdio: "inherit" },
  );
  const map: { sources: string[] } = JSON.parse(readText(`${bundle}.map`));
  return map.sources.flatMap(
    (path) => /.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? [],
  );
}

/** A dependency can be linked natively without any of its JavaScript being bundled. */
function dependencyFolders(): string[] {
  return Object.entries(manifest.dependencies)
    .filter(([, version]) => !version.startsWith("file:"))
    .map(([name]) => `node_modules/${name}`);
}

function describe(folder: string): Work {
  const { name, license } = JSON.parse(readText(`${folder}/package.json`));
  const files = readdirSync(folder).filter((file) =>
    /^(licen[cs]e|notice)/i.test(file),
  );
  if (files.length > 0) {
    const texts = files.map((file) => readText(`${folder}/${file}`));
    return { name, licence: license, text: texts.join("\n\n") };
  }
  const holder = HOLDERS[name];
  if (license !== "MIT" || holder === undefined) {
    throw new Error(`${name} (${license}) has no licence file. See HOLDERS.`);
  }
  return underTerms(name, "MIT", holder);
}

/** Asks Metro, since the dependency tree also reaches hundreds of build tools. */
export function bundledPackages(): Work[] {
  mkdirSync(SCRATCH, { recursive: true });
  const bundled = ["ios", "android"].flatMap(foldersInBundle);
  const works = [...new Set([...dependencyFolders(), ...bundled])]
    // These are parts of react-native, under its licence file.
    .filter((folder) => !/\/@react-native\/[^/]+$/.test(folder))
    .map(describe);
  return [...new Map(works.map((work) => [work.name, work])).values()];
}
