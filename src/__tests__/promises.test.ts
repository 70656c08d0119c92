import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import ts from "typescript";

const src = path.join(__dirname, "..");

const CLINICAL_CLAIM =
  /\b(measur|diagnos|risk|analy[sz]|assess|calibrat|scor(e|ing)|malignan|benign|melanoma|carcinoma|cancer|suspicious|atypical|abnormal|ABCDE?\b|diameter|millimet|centimet|ruler\b|scale bar)| [mc]m\b/i;

/** Every string that a file could put on screen. */
function wordsIn(file: string) {
  const words: string[] = [];
  function visit(node) {
    if (ts.isImportDeclaration(node)) return;
    if (
      ts.isStringLiteral(node) ||
      ts.isTemplateLiteralToken(node) ||
      ts.isJsxText(node)
    )
      words.push(node.text);
    ts.forEachChild(node, visit);
  }
  visit(
    ts.createSourceFile(
      file,
      readFileSync(path.join(src, file), "utf8"),
      ts.ScriptTarget.Latest,
    ),
  );
  return words;
}

it("speaks of measurement, diagnosis or risk in the disclaimer and nowhere else", () => {
  const speaking = readdirSync(src, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !file.includes("__tests__"))
    .filter((file) =>
      wordsIn(file).some((words) => CLINICAL_CLAIM.test(words)),
    );
  expect(speaking).toEqual([
    path.normalize("features/launch/domain/disclaimer.ts"),
  ]);
});

it("has a linter that refuses the network, stand-ins and imports against the grain", () => {
  const lines = [
    'import "../../dev/world/world";',
    'import "../features/launch/domain/disclaimer";',
    'import "../phone/phone-device";',
    'import "react-native-keychain";',
    'fetch("/");',
    'globalThis.fetch("/");',
    "new XMLHttpRequest();",
    'new WebSocket("/");',
  ];
  const { stdout } = spawnSync(
    "npx eslint --format json --stdin --stdin-filename src/core/errors.ts",
    {
      cwd: path.join(src, ".."),
      input: lines.join("\n"),
      shell: true,
    },
  );
  const [{ messages }] = JSON.parse(String(stdout));
  const refused = messages
    .filter(({ ruleId }) => ruleId.includes("no-restricted"))
    .map(({ line }) => lines[line - 1]);
  expect(refused).toEqual(lines);
});
