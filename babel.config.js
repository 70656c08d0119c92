module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: [
    // three and zod use syntax that React Native's preset leaves as it is.
    "@babel/plugin-transform-class-static-block",
    "@babel/plugin-transform-export-namespace-from",
    "react-native-worklets/plugin",
  ],
};
