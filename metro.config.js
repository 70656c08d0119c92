const path = require("node:path");
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

// The libraries' own builds. By default fiber would want expo-gl, and three would
// be bundled twice, once in a build that calls Node.
const BUILDS = new Map([
  ["@react-three/fiber", "@react-three/fiber/dist/react-three-fiber.esm.js"],
  ["three", "three/build/three.webgpu.js"],
  ["three/webgpu", "three/build/three.webgpu.js"],
]);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest(context, name, platform) {
      const build = BUILDS.get(name);
      return build
        ? {
            type: "sourceFile",
            filePath: path.join(__dirname, "node_modules", build),
          }
        : context.resolveRequest(context, name, platform);
    },
  },
});
