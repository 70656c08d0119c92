export type Pen = OffscreenCanvasRenderingContext2D;

/** Kept in main memory, as its pixels are read back straight away. */
export function newCanvas(width: number, height: number): Pen {
  return new OffscreenCanvas(width, height).getContext("2d", {
    willReadFrequently: true,
  })!;
}

export async function encode(
  { canvas }: Pen,
  type: string,
  quality: number,
): Promise<Uint8Array> {
  return new Uint8Array(
    await (await canvas.convertToBlob({ type, quality })).arrayBuffer(),
  );
}
