import fc from "fast-check";
import { webCrypto } from "../../../../dev/device/web-crypto";
import { quickCryptoDouble } from "../../../../test/phone/quick-crypto-double";
import { createPhoneCrypto } from "../phone-crypto";

const crypto = createPhoneCrypto(quickCryptoDouble);

/** Bytes in the middle of a larger buffer. */
const views = (minLength = 0, maxLength = 80) =>
  fc
    .uint8Array({ minLength, maxLength })
    .map((bytes) => Uint8Array.of(7, ...bytes, 7).subarray(1, -1));

const gcmParams = fc.record({
  key: views(32, 32),
  nonce: views(12, 12),
  associatedData: views(),
});

it("agrees with WebCrypto", () =>
  fc.assert(
    fc.asyncProperty(
      views(),
      views(),
      gcmParams,
      async (text, salt, params) => {
        const resultsOf = (each) =>
          Promise.all([
            each.encrypt(text, params),
            each.sha256(text),
            each.hkdf(params.key, text),
            each.pbkdf2(params.key, salt, 3),
          ]);
        const expected = await resultsOf(webCrypto);
        expect(await resultsOf(crypto)).toEqual(expected);
        expect(await crypto.decrypt(expected[0], params)).toEqual(text);
      },
    ),
  ));

it("opens nothing that is cut or changed, a shortened tag included", () =>
  fc.assert(
    fc.asyncProperty(
      views(0, 3),
      gcmParams,
      fc.nat(),
      async (text, params, place) => {
        const sealed = await crypto.encrypt(text, params);
        const at = place % sealed.length;
        expect(await crypto.decrypt(sealed.subarray(0, at), params)).toBeNull();
        sealed[at] ^= 1;
        expect(await crypto.decrypt(sealed, params)).toBeNull();
      },
    ),
  ));

it("doesn't pass off its own failure as damage", async () => {
  const params = {
    key: new Uint8Array(5),
    nonce: new Uint8Array(12),
    associatedData: new Uint8Array(),
  };
  await expect(crypto.decrypt(new Uint8Array(20), params)).rejects.toThrow(
    "key length",
  );
});
