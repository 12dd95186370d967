import { z } from "zod";
import type { SnapshotView } from "./snapshot";

/** What the app sends on `/live`. The token comes in the first message, to stay out of URLs and logs. */
export const liveRequestSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("hello"), token: z.string().max(200) }),
  /** The car on screen, or `null`. Repeated every `WATCH_REPEAT_MS`; each one is answered with `ready`. */
  z.object({
    type: z.literal("watch"),
    vehicleId: z.string().max(64).nullable(),
  }),
]);
export type LiveRequest = z.infer<typeof liveRequestSchema>;

export const WATCH_REPEAT_MS = 20_000;

/** The close code for a token that is wrong or revoked. */
export const LIVE_UNAUTHORIZED = 4401;

/** What the server sends, by `type`. A feature's own module in `core` adds its messages here. */
export interface LiveMessages {
  ready: object;
  snapshot: { snapshot: SnapshotView };
  /** The reply of this GET route, and of those below it, has changed. */
  changed: { path: string };
}

export type LiveMessage = {
  [Type in keyof LiveMessages]: { type: Type } & LiveMessages[Type];
}[keyof LiveMessages];
