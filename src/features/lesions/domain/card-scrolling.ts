interface Span {
  readonly top: number;
  readonly height: number;
}

/** Where to scroll to bring a card in. Null when at least half of it already shows. */
export function offsetToReveal(card: Span, window: Span): number | null {
  const middle = card.top + card.height / 2;
  if (middle >= window.top && middle <= window.top + window.height) return null;
  return Math.max(0, middle - window.height / 2);
}
