import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { webCrypto } from "../../../dev/device/web-crypto";
import { contentsOf, importBytes, libraryWith } from "../../exports";
import { createMemoryDisk } from "../../memory-disk";
import { createNodeDevice } from "../../node-device";
import { openTestLibrary } from "../../test-library";

const root = path.join(__dirname, "..");

describe.each(readdirSync(root).filter((name) => /^\d/.test(name)))(
  "what release %s stored",
  (version) => {
    const at = (name) => path.join(root, version, name);
    const json = (name) => JSON.parse(readFileSync(at(name), "utf8"));
    const { contents, settings } = json("expected.json");

    it("opens whole as a library", async () => {
      const files = readdirSync(at("data"), { recursive: true })
        .map((name) => `data/${name.replaceAll(path.sep, "/")}`)
        .filter((name) => statSync(at(name)).isFile());
      const { library } = await openTestLibrary(
        createNodeDevice({
          disk: createMemoryDisk(
            Object.fromEntries(
              files.map((name) => [name, readFileSync(at(name))]),
            ),
          ),
          keys: new Map(Object.entries(json("keychain.json"))),
        }),
      );
      expect(await contentsOf(library)).toMatchObject(contents);
      expect(await library.records.getSettings()).toMatchObject(settings);
    });

    it("imports whole as an export", async () => {
      const library = await libraryWith({}, { crypto: webCrypto });
      await importBytes(library, readFileSync(at("export.skx")));
      expect(await contentsOf(library)).toMatchObject(contents);
    });
  },
);
