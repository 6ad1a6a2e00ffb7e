export interface RandomSource {
  /** A UUID. */
  createId(): string;
  /** 64 hexadecimal characters from a cryptographic generator. */
  createToken(): string;
}
