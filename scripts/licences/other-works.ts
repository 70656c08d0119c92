import { readText, underTerms, type Work } from "./licence-text";

const META = "Meta Platforms, Inc. and affiliates";
const CRYPTO = "node_modules/react-native-quick-crypto/deps";

const fromFile = (name: string, licence: string, path: string): Work => ({
  name,
  licence,
  text: readText(path),
});

/** What ships outside the JavaScript bundle: assets, and the native code that packages link. */
export const OTHER_WORKS: readonly Work[] = [
  fromFile("Lexend", "OFL-1.1", "assets/fonts/Lexend-OFL.txt"),
  fromFile("Source Sans 3", "OFL-1.1", "assets/fonts/SourceSans3-OFL.txt"),
  {
    name: "MakeHuman base mesh",
    licence: "CC0-1.0",
    text: "The body map is made from the base mesh, the joints and five morphs of MakeHuman. The MakeHuman project dedicated them to the public domain in September 2020, under Creative Commons CC0 1.0 Universal.",
  },

  fromFile(
    "SQLCipher",
    "BSD-3-Clause",
    "node_modules/@op-engineering/op-sqlite/cpp/sqlcipher/LICENSE.txt",
  ),
  underTerms(
    "OpenSSL",
    "Apache-2.0",
    "1998-2025 The OpenSSL Project Authors; 1995-1998 Eric A. Young, Tim J. Hudson",
  ),
  underTerms("BLAKE3", "Apache-2.0", "2019 Jack O'Connor and Samuel Neves"),
  fromFile("ncrypto", "MIT", `${CRYPTO}/ncrypto/LICENSE`),
  fromFile("simdutf", "MIT", `${CRYPTO}/simdutf/LICENSE-MIT`),

  underTerms("Dawn", "BSD-3-Clause", "2017 The Dawn & Tint Authors"),
  underTerms("Abseil", "Apache-2.0", "The Abseil Authors"),
  underTerms("SSZipArchive", "MIT", "ZipArchive"),
  underTerms("Zip4j", "Apache-2.0", "2019 and onwards Srikanth Reddy Lingala"),

  underTerms("Hermes, Yoga and Fresco", "MIT", META),
  underTerms("Folly, fbjni and SoLoader", "Apache-2.0", META),
  underTerms("glog", "BSD-3-Clause", "Google Inc."),
  underTerms("double-conversion", "BSD-3-Clause", "the V8 project authors"),
  underTerms("fast_float", "MIT", "The fast_float authors"),
  underTerms("fmt", "MIT", "Victor Zverovich and {fmt} contributors"),
  underTerms(
    "AndroidX and Material Components",
    "Apache-2.0",
    "The Android Open Source Project",
  ),
  underTerms("Guava", "Apache-2.0", "The Guava Authors"),
  underTerms("Kotlin", "Apache-2.0", "JetBrains s.r.o. and contributors"),
  underTerms("OkHttp and Okio", "Apache-2.0", "Square, Inc."),
];
