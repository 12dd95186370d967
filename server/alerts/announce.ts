import type { Link } from "../fleet/link";
import type { Live } from "../live/live";

/** Tells a user's open apps that there is a new alert to show. */
export function announce(live: Live, { userId, id }: Link): void {
  live.send(userId, { type: "alertNews" });
  live.changed(userId, "/alerts");
  live.changed(userId, `/vehicles/${id}/rules`);
}
