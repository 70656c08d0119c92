const UNTRANSPILED = [
  "(jest-)?react-native[^/]*",
  "@react-native[^/]*",
  "@react-navigation",
  "@shopify/flash-list",
  "lucide-react-native",
  "quick-lru",
  "standard-navigation",
  "three",
];

module.exports = {
  preset: "@react-native/jest-preset",
  resolver: "react-native-worklets/jest/resolver.js",
  testEnvironment: "<rootDir>/test/environment.mjs",
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  testMatch: ["<rootDir>/**/__tests__/**/*.test.{ts,tsx}"],
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join("|")})/)`],
  testTimeout: 60_000,
};
