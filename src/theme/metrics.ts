export const space = {
  hair: 2,
  tight: 4,
  small: 8,
  medium: 12,
  gutter: 16,
  wide: 24,
} as const;

export const corner = {
  card: 16,
  row: 14,
  field: 12,
  photo: 10,
  round: 999,
} as const;

export const size = {
  touch: 44,
  field: 48,
  bar: 52,
  icon: 20,
  shutterRing: 76,
  shutterDisc: 58,
} as const;

/** Below this width a bar's lesser actions show only their icons. */
export const COMPACT_WIDTH = 760;
