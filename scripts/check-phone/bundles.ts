import { mkdirSync } from "node:fs";
import { relative } from "node:path";
import { requireNone, run, textOf } from "./workspace";

const NOT_FOR_PHONES =
  /^(dev|test|e2e|bench|scripts)\/|^src\/.*__tests__|node_modules\/(react-native-web|react-dom|expo[^/]*)\//;

const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === "darwin" ? "osx" : "linux64"}-bin/hermesc`;

export function checkBundle(platform: "ios" | "android"): void {
  const folder = `build/phone/${platform}`;
  const bundle = `${folder}/index.js`;
  mkdirSync(folder, { recursive: true });
  run(
    "react-native",
    "bundle",
    `--platform=${platform}`,
    "--entry-file=index.js",
    "--dev=false",
    // As in a real release, where Hermes makes it needless.
    "--minify=false",
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
  );

  const { sources } = JSON.parse(textOf(`${bundle}.map`)) as {
    sources: string[];
  };
  requireNone(
    "The bundle holds",
    sources
      .map((source) => relative(".", source))
      .filter((source) => NOT_FOR_PHONES.test(source)),
  );

  run(HERMESC, "-emit-binary", "-O0", "-w", `-out=${folder}/index.hbc`, bundle);
}
