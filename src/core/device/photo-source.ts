/** How an image view reaches a decrypted JPEG, which must stay in memory. */
export interface PhotoSource {
  readonly uri: string;
  /** Called once no view shows it. */
  release(): void;
}
