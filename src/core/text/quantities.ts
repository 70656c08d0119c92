const wholeNumber = new Intl.NumberFormat();
const oneDecimal = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 1,
});

export function formatCount(count: number): string {
  return wholeNumber.format(count);
}

/** "1 image", "1,200 images". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** In powers of 1,000, as the phone's own settings count storage. */
export function formatBytes(bytes: number): string {
  if (bytes >= 1e9) return `${oneDecimal.format(bytes / 1e9)} GB`;
  if (bytes >= 1e6) return `${oneDecimal.format(bytes / 1e6)} MB`;
  return `${formatCount(Math.ceil(bytes / 1e3))} kB`;
}
