import { join } from "node:path";

/** A file in the folder of recorded payloads and station lists, which is not part of the checkout. */
export function sharedFile(path: string): string {
  return join(process.env.SHARED_DIR!, path);
}
