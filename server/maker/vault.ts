import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

const CIPHER = "aes-256-gcm";
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts secrets with the server's key. `context` ties a sealed text to its place, such as its owner's id. */
export class Vault {
  readonly #key: Buffer;

  constructor(key: Buffer) {
    this.#key = key;
  }

  seal(text: string, context: string): string {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(CIPHER, this.#key, iv).setAAD(
      Buffer.from(context),
    );
    const secret = Buffer.concat([cipher.update(text), cipher.final()]);
    return Buffer.concat([iv, cipher.getAuthTag(), secret]).toString("base64");
  }

  /** Throws if it was sealed with another key or context. */
  open(sealed: string, context: string): string {
    const bytes = Buffer.from(sealed, "base64");
    const cipher = createDecipheriv(
      CIPHER,
      this.#key,
      bytes.subarray(0, IV_BYTES),
      { authTagLength: TAG_BYTES },
    )
      .setAAD(Buffer.from(context))
      .setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
    const secret = bytes.subarray(IV_BYTES + TAG_BYTES);
    return Buffer.concat([cipher.update(secret), cipher.final()]).toString();
  }
}
