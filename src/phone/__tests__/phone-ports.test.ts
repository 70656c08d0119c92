import fc from "fast-check";
import { createMemoryDisk } from "../../../test/memory-disk";
import { createNodeDevice } from "../../../test/node-device";
import { createPresenceDouble } from "../../../test/phone/app-state-double";
import { createKeychainDouble } from "../../../test/phone/keychain-double";
import { createStorageDouble } from "../../../test/phone/native-files-double";
import { createOpSqliteDouble } from "../../../test/phone/op-sqlite-double";
import { quickCryptoDouble } from "../../../test/phone/quick-crypto-double";
import {
  addPatientWithLesion,
  openTestLibrary,
  savePhoto,
} from "../../../test/test-library";
import { createPhoneButtons } from "../phone-buttons";
import { createPhoneEncoding } from "../phone-encoding";
import { createPhoneImageRenderer } from "../phone-image-renderer";
import { createPhoneCrypto } from "../security/phone-crypto";
import { createPhoneKeyStore } from "../security/phone-key-store";
import { createPhoneFiles } from "../storage/phone-files";
import { createPhoneSql } from "../storage/phone-sql";
import { OPEN_GATE } from "../storage/storage-gate";

const encoding = createPhoneEncoding(quickCryptoDouble);

it("keeps a photo through a power cut, in a library on the phone's adapters", async () => {
  const { keychain } = createKeychainDouble("android");
  function start(disk) {
    const { storage } = createStorageDouble(OPEN_GATE, disk);
    return openTestLibrary(
      createNodeDevice({
        encoding,
        crypto: createPhoneCrypto(quickCryptoDouble),
        files: createPhoneFiles(storage),
        keyStore: createPhoneKeyStore(keychain),
        sql: createPhoneSql(createOpSqliteDouble(disk), storage),
      }),
    );
  }
  const disk = createMemoryDisk();
  const { library } = await start(disk);
  const shot = await savePhoto(
    library,
    await addPatientWithLesion(library, "Müller 山田"),
  );

  const again = await start(createMemoryDisk(disk.contentsAfterPowerCut()));
  expect(await again.library.readPhoto(shot)).toEqual(shot.jpeg);
});

it("encodes only the bytes that a view shows", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      const view = encoding.toUtf8(`<${text}>`).subarray(1, -1);
      expect(encoding.fromUtf8(view)).toBe(text);
      expect(encoding.fromHex(encoding.toHex(view))).toEqual(view);
      expect(encoding.toBase64(view)).toBe(
        Buffer.from(text).toString("base64"),
      );
    }),
  );
});

it("renders whole images by default, two at a time", async () => {
  let [running, most] = [0, 0];
  const render = jest.fn(async (bytes) => {
    most = Math.max(most, ++running);
    await new Promise(setImmediate);
    running--;
    return { bytes, width: 4, height: 3 };
  });
  const renderer = createPhoneImageRenderer({ render });
  const jpegs = [0, 1, 2, 3, 4].map((at) =>
    Uint8Array.of(0, 1, 2, 3, 4).subarray(at),
  );

  const images = await Promise.all(
    jpegs.map((jpeg) => renderer.render(jpeg, { format: "png", quality: 1 })),
  );
  expect(images.map(({ bytes }) => bytes)).toEqual(jpegs);
  expect(render.mock.lastCall.slice(1)).toEqual([
    { format: "png", quality: 1, centreCrop: 1, maxEdge: Infinity },
    undefined,
  ]);
  expect(most).toBe(2);
});

it("takes a state that it doesn't know for inactive", () => {
  const { presence, move } = createPresenceDouble("unknown");
  const heard = [presence.current()];
  const stop = presence.subscribe((state) => heard.push(state));
  move("active", "background");
  stop();
  move("active");
  expect(heard).toEqual(["inactive", "active", "background"]);
});

it("gives Back to the latest listener alone", () => {
  const handlers = [];
  const addEventListener = (_, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  };
  const pressBack = () => handlers.some((handler) => handler());
  const { onBack } = createPhoneButtons({ addEventListener }, {});
  const heard = [];
  onBack(() => void heard.push("screen"));
  const closeDialog = onBack(() => void heard.push("dialog"));
  pressBack();
  closeDialog();
  pressBack();
  expect(heard).toEqual(["dialog", "screen"]);
});

it("keeps the volume keys until the last listener lets go", () => {
  let press = null;
  const { onShutter } = createPhoneButtons(
    {},
    {
      takeShutterKeys: (listener) => (press = listener),
      releaseShutterKeys: () => (press = null),
    },
  );
  const [leaving, arriving] = [jest.fn(), jest.fn()];
  const [stopLeaving, stopArriving] = [onShutter(leaving), onShutter(arriving)];
  stopLeaving();
  press();
  stopArriving();
  expect([
    leaving.mock.calls.length,
    arriving.mock.calls.length,
    press,
  ]).toEqual([0, 1, null]);
});
