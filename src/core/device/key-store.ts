export interface KeyStore {
  /** Stores a new secret, and fails unless it reads back. */
  add(name: string, secret: string): Promise<void>;
  /** Null when there is none. Fails when one may exist but can't be read. */
  read(name: string): Promise<string | null>;
}
