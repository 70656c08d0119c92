// Checks all that can be checked of the phone app without Xcode or the Android SDK.
import { messageOf } from "../src/core/errors";
import { checkBundle } from "./check-phone/bundles";
import { checkCameraXVersion, checkSpecs } from "./check-phone/native-module";
import {
  checkAutolinking,
  checkFonts,
  checkVersion,
} from "./check-phone/projects";

const CHECKS: Record<string, () => void> = {
  "Swift and Kotlin define every member of the generated specs": checkSpecs,
  "the module and the camera library use one CameraX": checkCameraXVersion,
  "every native package autolinks on both platforms": checkAutolinking,
  "the iOS project lists every font": checkFonts,
  "the iOS project has the package's version": checkVersion,
  "the iOS release bundle compiles, and holds only the app": () =>
    checkBundle("ios"),
  "the Android release bundle compiles, and holds only the app": () =>
    checkBundle("android"),
};

for (const [claim, check] of Object.entries(CHECKS)) {
  try {
    check();
    console.log(`ok      ${claim}`);
  } catch (error) {
    console.error(`FAILED  ${claim}\n${messageOf(error)}`);
    process.exitCode = 1;
  }
}
