const path = require("node:path");
const HtmlWebpackPlugin = require("html-webpack-plugin");
const TerserPlugin = require("terser-webpack-plugin");
const { DefinePlugin } = require("webpack");

const root = path.resolve(__dirname, "..");

// These hold worklets, which only run once Babel's plugin has marked them.
const WORKLET_LIBRARIES =
  /node_modules[\\/]react-native-(reanimated|worklets|gesture-handler)/;

module.exports = (_env, { mode }) => ({
  context: root,
  entry: "./dev/main.ts",
  output: {
    path: path.join(__dirname, "dist"),
    filename: "[name].[contenthash:8].js",
    clean: true,
  },
  cache: { type: "filesystem", buildDependencies: { config: [__filename] } },
  devtool: mode === "development" && "cheap-module-source-map",
  resolve: {
    alias: { "react-native$": "react-native-web" },
    // ".web.js" selects the libraries' own browser builds.
    extensions: [".tsx", ".ts", ".web.js", ".js", ".json"],
  },
  module: {
    rules: [
      // Without this, reanimated loads and silently stops animating.
      {
        test: /\.m?js$/,
        type: "javascript/auto",
        resolve: { fullySpecified: false },
      },
      {
        test: /\.(js|tsx?)$/,
        include: [path.join(root, "src"), __dirname, WORKLET_LIBRARIES],
        loader: "babel-loader",
        options: {
          configFile: false,
          cacheDirectory: true,
          presets: [
            ["@babel/preset-react", { runtime: "automatic" }],
            ["@babel/preset-typescript", { allowDeclareFields: true }],
          ],
          plugins: [
            [
              "react-native-worklets/plugin",
              // A browser has no second runtime to send each worklet's source to.
              { omitNativeOnlyData: true },
            ],
          ],
        },
      },
      { test: /\.(png|ttf)$/, type: "asset/resource" },
    ],
  },
  plugins: [
    new DefinePlugin({
      __DEV__: mode === "development",
      global: "globalThis",
      "process.env.JEST_WORKER_ID": "undefined",
    }),
    new HtmlWebpackPlugin({ template: "./dev/index.html" }),
  ],
  optimization: {
    minimizer: [new TerserPlugin({ minify: TerserPlugin.esbuildMinify })],
  },
  performance: false,
  stats: "errors-warnings",
  devServer: {
    host: "127.0.0.1",
    port: process.env.PORT ?? 8080,
    static: false,
    hot: false,
    client: { overlay: { warnings: false, runtimeErrors: false } },
  },
});
