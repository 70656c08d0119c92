// Draws the app icons and the launch screens' pictures from the app's own mark.
import { chromium } from "@playwright/test";
import { build } from "esbuild";
import { palettes } from "../src/theme/colors";
import { chromiumOptions } from "./chromium";

const IOS = "ios/Macule/Images.xcassets";

const PICTURES = [
  // The App Store refuses an icon with transparency.
  {
    path: `${IOS}/AppIcon.appiconset/icon.png`,
    edge: 1024,
    mark: 800,
    opaque: true,
  },
  { path: `${IOS}/Mark.imageset/mark@2x.png`, edge: 192, mark: 192 },
  { path: `${IOS}/Mark.imageset/mark@3x.png`, edge: 288, mark: 288 },
  // A launcher shows only the middle two thirds.
  {
    path: "android/app/src/main/res/mipmap-xxxhdpi/mark.png",
    edge: 432,
    mark: 224,
  },
];

async function drawingScript(): Promise<string> {
  const { outputFiles } = await build({
    stdin: {
      loader: "tsx",
      resolveDir: process.cwd(),
      contents: `
        import { createRoot } from "react-dom/client";
        import { Mark } from "./src/components/mark";
        const main = document.querySelector("main");
        createRoot(main).render(<Mark size={main.clientWidth} />);`,
    },
    alias: { "react-native": "react-native-web" },
    resolveExtensions: [".web.js", ".tsx", ".ts", ".js"],
    define: { __DEV__: "false", global: "window" },
    jsx: "automatic",
    tsconfigRaw: {},
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join("");
}

async function drawPictures() {
  const content = await drawingScript();
  const browser = await chromium.launch(chromiumOptions());
  try {
    for (const { path, edge, mark, opaque } of PICTURES) {
      const page = await browser.newPage({
        viewport: { width: edge, height: edge },
      });
      await page.setContent(`
        <body style="margin: 0; background: ${opaque ? palettes.light.page : "none"}">
        <main style="position: absolute; inset: ${(edge - mark) / 2}px">`);
      await page.addScriptTag({ content });
      await page.locator("svg").waitFor();
      await page.screenshot({ path, omitBackground: !opaque });
      console.log(path);
    }
  } finally {
    await browser.close();
  }
}

void drawPictures();
