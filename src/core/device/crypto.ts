export interface GcmParams {
  /** 32 bytes. */
  readonly key: Uint8Array;
  /** 12 bytes. */
  readonly nonce: Uint8Array;
  readonly associatedData: Uint8Array;
}

export interface Crypto {
  randomBytes(count: number): Uint8Array;
  randomUuid(): string;
  sha256(bytes: Uint8Array): Promise<Uint8Array>;
  /** HKDF-SHA256 with an empty salt; 32 bytes. */
  hkdf(key: Uint8Array, info: Uint8Array): Promise<Uint8Array>;
  /** PBKDF2-HMAC-SHA256; 32 bytes. */
  pbkdf2(
    password: Uint8Array,
    salt: Uint8Array,
    iterations: number,
  ): Promise<Uint8Array>;
  /** AES-256-GCM: the ciphertext, followed by its 16-byte tag. */
  encrypt(plaintext: Uint8Array, params: GcmParams): Promise<Uint8Array>;
  /** Null when the tag is cut short or doesn't match. */
  decrypt(sealed: Uint8Array, params: GcmParams): Promise<Uint8Array | null>;
}
