const CONTROLS = /(?![\n\t])\p{Cc}/gu;

/** Text of several lines as it is stored. */
export function tidyParagraphs(text: string): string {
  return text
    .normalize("NFC")
    .replace(/\r\n?/g, "\n")
    .replace(CONTROLS, "")
    .trim();
}

/** A label or a name as it is stored. */
export function tidyLine(text: string): string {
  return tidyParagraphs(text).replace(/\s+/g, " ");
}
