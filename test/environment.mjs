import loadSqlite from "@evolu/sqlite-wasm";
import ReactNativeEnvironment from "@react-native/jest-preset/jest/react-native-env.js";

// SQLite checks its callbacks with instanceof, and a test's come from another realm.
Object.defineProperty(Function, Symbol.hasInstance, {
  value: (value) => typeof value === "function",
});

// SQLite ships as an ES module, which Jest can't load inside a test file.
export default class SqliteEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.sqlite3 = await loadSqlite();
    // It logs each failed statement, and tests make many fail on purpose.
    this.global.sqlite3.config.warn = () => {};
  }
}
