import { clamp } from "../clamp";
import type { Size } from "../use-size";

export interface Point {
  readonly x: number;
  readonly y: number;
}

/**
 * Which part of a photo shows. `x` and `y` move its centre from the frame's, in
 * fractions of the photo, so one framing suits frames and photos of any size.
 */
export type Framing = Readonly<Record<"scale" | "x" | "y", number>>;

/** A frame, and the whole photo inside it, in points. */
export interface Fit {
  readonly frame: Size;
  readonly photo: Size;
}

export const WHOLE: Framing = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 8;

export function fitInside(frame: Size, { width, height }: Size): Fit {
  const ratio = Math.min(frame.width / width, frame.height / height);
  return { frame, photo: { width: width * ratio, height: height * ratio } };
}

export function within(value: number, limit: number): number {
  "worklet";
  return clamp(value, -limit, limit);
}

/** Leaves no gap at an edge that the photo is large enough to cover. */
export function bounded({ scale, x, y }: Framing, fit: Fit): Framing {
  "worklet";
  const slack = (side: keyof Size) =>
    Math.max(0, 1 - fit.frame[side] / (fit.photo[side] * scale)) / 2;
  return { scale, x: within(x, slack("width")), y: within(y, slack("height")) };
}

export function panned(framing: Framing, fit: Fit, by: Point): Framing {
  "worklet";
  const { scale, x, y } = bounded(framing, fit);
  return bounded(
    {
      scale,
      x: x + by.x / (fit.photo.width * scale),
      y: y + by.y / (fit.photo.height * scale),
    },
    fit,
  );
}

export function centreOf({ frame }: Fit): Point {
  "worklet";
  return { x: frame.width / 2, y: frame.height / 2 };
}

export function centredOn(framing: Framing, fit: Fit, point: Point): Framing {
  "worklet";
  const centre = centreOf(fit);
  return panned(framing, fit, { x: centre.x - point.x, y: centre.y - point.y });
}

/** What lies under `focus`, a point of the frame, stays there. */
export function zoomed(
  framing: Framing,
  fit: Fit,
  factor: number,
  focus: Point,
): Framing {
  "worklet";
  const from = bounded(framing, fit);
  const centre = centreOf(fit);
  const scale = clamp(from.scale * factor, 1, MAX_SCALE);
  const change = 1 / scale - 1 / from.scale;
  return bounded(
    {
      scale,
      x: from.x + ((focus.x - centre.x) / fit.photo.width) * change,
      y: from.y + ((focus.y - centre.y) / fit.photo.height) * change,
    },
    fit,
  );
}
