import { equal } from "node:assert/strict";
import { readdirSync } from "node:fs";
import { requireNone, run, textOf } from "./workspace";

const MODULE = "modules/macule-native";
const KOTLIN_PACKAGE = "com/margelo/nitro/macule";

const LANGUAGES = [
  {
    specs: `${MODULE}/nitrogen/generated/ios/swift`,
    classes: `${MODULE}/ios`,
    member: /^ {2}(func .*throws.*|var .*(?= \{ get))/gm,
  },
  {
    specs: `${MODULE}/nitrogen/generated/android/kotlin/${KOTLIN_PACKAGE}`,
    classes: `${MODULE}/android/src/main/java/${KOTLIN_PACKAGE}`,
    member: /(?<=^ {2}abstract ).*/gm,
  },
];

/** Leaves out what a declaration is free to spell another way. */
const bare = (code: string) =>
  code.replace(/ -> Void$|: Unit$|com\.[a-z.]+/gm, "").replace(/[\s(),]/g, "");

export function checkSpecs(): void {
  run("npm", "run", "specs");
  for (const { specs, classes, member } of LANGUAGES) {
    for (const spec of readdirSync(specs).filter((name) =>
      /^Hybrid.*Spec\.\w+$/.test(name),
    )) {
      const file = `${classes}/${spec.replace("Spec.", ".")}`;
      const members = textOf(`${specs}/${spec}`).match(member);
      if (!members) throw new Error(`No member was found in ${spec}`);
      const code = bare(textOf(file));
      requireNone(
        `${file} lacks`,
        members.filter((each) => !code.includes(bare(each))),
      );
    }
  }
}

export function checkCameraXVersion(): void {
  const versionIn = (folder: string) =>
    /camerax_version = "(.+)"/.exec(
      textOf(`${folder}/android/build.gradle`),
    )?.[1];
  equal(
    versionIn(MODULE),
    versionIn("node_modules/react-native-vision-camera"),
  );
}
