import { space } from "../../../theme/metrics";
import type { Span } from "./day-index";

const NARROWEST_CELL = 112;
export const CELL_GAP = space.tight;
/** Holds a date at the largest text size. */
export const HEADING_HEIGHT = 26;

/** Every row is as high as any other, so a row's place is a multiplication. */
export interface GridShape {
  readonly columns: number;
  readonly cellWidth: number;
  readonly rowHeight: number;
}

export function gridShape(width: number): GridShape {
  const room = width + CELL_GAP;
  const columns = Math.max(1, Math.floor(room / (NARROWEST_CELL + CELL_GAP)));
  const cellWidth = room / columns - CELL_GAP;
  const rowHeight = HEADING_HEIGHT + Math.round((cellWidth * 3) / 4);
  return { columns, cellWidth, rowHeight };
}

export function rowsInSight(
  rowHeight: number,
  top: number,
  height: number,
): Span {
  return {
    start: Math.floor(top / rowHeight),
    end: Math.ceil((top + height) / rowHeight),
  };
}

export function widened({ start, end }: Span, by: number, limit: number): Span {
  return { start: Math.max(0, start - by), end: Math.min(limit, end + by) };
}
