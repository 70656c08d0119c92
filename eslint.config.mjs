import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const PHONE_ONLY_LIBRARIES = [
  "@op-engineering/op-sqlite",
  "@react-native-clipboard/clipboard",
  "@react-native-documents/picker",
  "macule-native",
  "react-native-keychain",
  "react-native-nitro-*",
  "react-native-quick-*",
  "react-native-share",
  "react-native-vision-camera",
  "react-native-webgpu",
  "react-native-zip-archive",
];

const NETWORK_APIS = [
  "fetch",
  "XMLHttpRequest",
  "WebSocket",
  "EventSource",
  "RTCPeerConnection",
];
const OFFLINE = "Macule makes no network request.";

// A layer may import the layers after it, never those before it.
const LAYERS = [
  ["./src/app.tsx"],
  ["./src/navigation"],
  ["./src/features"],
  ["./src/components"],
  ["./src/core"],
  ["./src/theme"],
];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
  { target: "./src", from: ["./dev", "./test", "./e2e", "./bench"] },
  { target: [...LAYERS.flat(), "./dev"], from: "./src/phone" },
  { target: "./src/phone", from: LAYERS.slice(0, 3).flat() },
];

export default defineConfig(
  globalIgnores([
    "android",
    "ios",
    "build",
    "coverage",
    "dev/dist",
    "modules/*/nitrogen",
    "test-results",
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/ignore": ["node_modules"],
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: "error",
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{js,mjs}"],
    languageOptions: { globals: globals.node },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["{src,dev}/**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**"],
    plugins: { "react-hooks": reactHooks },
    rules: {
      "import-x/no-restricted-paths": ["error", { zones }],
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": [
        "error",
        { additionalHooks: "^useLibraryQuery$" },
      ],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**"],
    rules: {
      // The system log can be read from a computer.
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        ...NETWORK_APIS.map((name) => ({ name, message: OFFLINE })),
        { name: "__DEV__", message: "Hand stand-ins in through the Device." },
      ],
      "no-restricted-properties": [
        "error",
        ...[...NETWORK_APIS, "sendBeacon", "openURL", "prefetch"].map(
          (property) => ({ property, message: OFFLINE }),
        ),
      ],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["src/phone/**", "**/__tests__/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "react-native",
              importNames: ["Alert", "Modal"],
              message: "The lock can't cover a system window. Use Dialog.",
            },
            {
              name: "react-native",
              importNames: ["AppState", "BackHandler", "Linking", "Platform"],
              message: "Ask the Device.",
            },
            {
              name: "lucide-react-native",
              allowTypeImports: true,
              message:
                "Metro would bundle every icon. Import lucide-react-native/icons/<name>.",
            },
          ],
          patterns: [
            {
              group: PHONE_ONLY_LIBRARIES,
              message: "Only src/phone imports native-only libraries.",
            },
          ],
        },
      ],
    },
  },
);
