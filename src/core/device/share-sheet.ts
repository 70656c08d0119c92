import type { Path } from "./files";

export interface ShareOutcome {
  readonly dismissed: boolean;
  /** True where the receiver may go on reading the files after the sheet closes. */
  readonly stillReading: boolean;
}

export interface ShareSheet {
  /** Offers files from scratch. No outcome proves that they arrived. */
  offer(paths: readonly Path[], mimeType: string): Promise<ShareOutcome>;
}
