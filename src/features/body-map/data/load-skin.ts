import packed from "../../../../assets/body/skin.json";
import type { Encoding } from "../../../core/device/encoding";
import { PACKING, type Skin } from "../domain/skin";

function divided(values: ArrayLike<number>, factor: number): Float32Array {
  return new Float32Array(values).map((value) => value / factor);
}

export function unpackSkin(encoding: Encoding): Skin {
  // Copied, as the bytes may be a view into a larger buffer.
  const bytes = (hex: string) => new Uint8Array(encoding.fromHex(hex));
  const metres = (hex: string) =>
    divided(new Int16Array(bytes(hex).buffer), PACKING.metres);
  return {
    positions: metres(packed.positions),
    boxes: metres(packed.boxes),
    triangles: new Uint16Array(bytes(packed.triangles).buffer),
    normals: divided(
      new Int8Array(bytes(packed.normals).buffer),
      PACKING.normal,
    ),
    openness: divided(bytes(packed.openness), PACKING.openness),
    regions: bytes(packed.regions),
    eye: packed.eye,
  };
}

let skin: Skin | undefined;

export function loadSkin(encoding: Encoding): Skin {
  return (skin ??= unpackSkin(encoding));
}
