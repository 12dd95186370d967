import type { Snapshot, SnapshotView } from "@companion/core/snapshot";
import { SECOND } from "@companion/core/time";
import { getsNewData, visibleSnapshot } from "./access";
import type { Link } from "./link";

interface Rendered {
  of: Snapshot;
  at: number | null;
  /** All but the age, without the closing brace. */
  json: string;
}

const rendered = new WeakMap<Link, Rendered>();

function render(link: Link, current: Snapshot): Rendered {
  const snapshot = visibleSnapshot(link, current);
  const view: Omit<SnapshotView, "ageSeconds"> = {
    ...snapshot,
    vehicleId: link.id,
    stale: !getsNewData(link) || snapshot.feedProblem !== null,
  };
  return {
    of: current,
    at: snapshot.at === null ? null : Date.parse(snapshot.at),
    json: JSON.stringify(view).slice(0, -1),
  };
}

/** A `SnapshotView` as JSON. Apps read far more often than cars change, so only the age is made anew. */
export function snapshotViewJson(
  link: Link,
  current: Snapshot,
  now: number,
): string {
  let view = rendered.get(link);
  if (view?.of !== current) rendered.set(link, (view = render(link, current)));
  const ageSeconds =
    view.at === null ? null : Math.max(0, Math.floor((now - view.at) / SECOND));
  return `${view.json},"ageSeconds":${ageSeconds}}`;
}
