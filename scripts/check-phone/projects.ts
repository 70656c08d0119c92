import { readdirSync } from "node:fs";
import { dependencies, version } from "../../package.json";
import { requireNone, run, textOf } from "./workspace";

const XCODE_PROJECT = "ios/Macule.xcodeproj/project.pbxproj";

interface Autolinking {
  readonly dependencies: Record<
    string,
    { readonly platforms: { ios: unknown; android: unknown } }
  >;
}

export function checkAutolinking(): void {
  const linked = (JSON.parse(run("react-native", "config")) as Autolinking)
    .dependencies;
  const isNative = (name: string) =>
    name !== "react-native" &&
    readdirSync(`node_modules/${name}`).some((file) =>
      file.endsWith(".podspec"),
    );
  const isLinked = (name: string) =>
    linked[name]?.platforms.ios && linked[name].platforms.android;
  requireNone(
    "Not linked",
    Object.keys(dependencies).filter(
      (name) => isNative(name) && !isLinked(name),
    ),
  );
  requireNone(
    "Linked, though only for development",
    Object.keys(linked).filter((name) => !(name in dependencies)),
  );
}

/** Gradle copies the whole folder, but Xcode needs each font named. */
export function checkFonts(): void {
  const [project, info] = [
    textOf(XCODE_PROJECT),
    textOf("ios/Macule/Info.plist"),
  ];
  requireNone(
    "Missing",
    readdirSync("assets/fonts")
      .filter((name) => name.endsWith(".ttf"))
      .filter(
        (font) =>
          !project.includes(`${font} in Resources */,`) ||
          !info.includes(`<string>${font}</string>`),
      ),
  );
}

export function checkVersion(): void {
  const settings =
    textOf(XCODE_PROJECT).match(/MARKETING_VERSION = .*;/g) ?? [];
  requireNone(
    `Not ${version}`,
    settings.filter((setting) => !setting.endsWith(` ${version};`)),
  );
}
