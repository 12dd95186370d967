import { createHmac, randomBytes } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { Config } from "../config";
import type { Services } from "../services";
import { StartupError } from "../startupError";
import { writePrivately } from "../writePrivately";

const KEY_BYTES = 32;
const purpose = "tesla tokens";

export function keyFile({ DATA_DIR }: Pick<Config, "DATA_DIR">): string {
  return join(DATA_DIR, "encryption.key");
}

/** The key of this database's tokens. Running with another one would ask every user to link again. */
export function loadEncryptionKey({
  config,
  db,
  cluster,
}: Services): Promise<Buffer> {
  return cluster.exclusive("encryption key", async () => {
    const file = keyFile(config);
    const known = await db
      .selectFrom("keyFingerprints")
      .selectAll()
      .where("purpose", "=", purpose)
      .executeTakeFirst();
    if (!config.ENCRYPTION_KEY && !existsSync(file)) {
      if (known)
        throw new StartupError(
          `ENCRYPTION_KEY is not set and ${file} is missing: this database needs the key that it was first started with`,
        );
      writePrivately(file, randomBytes(KEY_BYTES).toString("hex"));
    }
    const key = Buffer.from(
      config.ENCRYPTION_KEY ?? readFileSync(file, "utf8").trim(),
      "hex",
    );
    const fingerprint = createHmac("sha256", key).update(purpose).digest("hex");
    if (
      key.length !== KEY_BYTES ||
      (known && known.fingerprint !== fingerprint)
    ) {
      const source = config.ENCRYPTION_KEY
        ? "ENCRYPTION_KEY"
        : `ENCRYPTION_KEY is not set, and ${file}`;
      throw new StartupError(
        `${source} is not the key that this database was first started with`,
      );
    }
    if (!known)
      await db
        .insertInto("keyFingerprints")
        .values({ purpose, fingerprint })
        .execute();
    return key;
  });
}
