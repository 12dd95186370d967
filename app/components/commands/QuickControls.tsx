import { useCommand } from "hooks/useCommand";
import { useCommandBar } from "hooks/useCommandBar";
import type { ReactElement } from "react";
import { CommandBarNotice } from "./CommandBarNotice";
import { CommandFailure } from "./CommandFailure";
import { TileGrid } from "./TileGrid";

export function QuickControls(): ReactElement {
  // The port needs the least, so what bars it bars all three.
  const bar = useCommandBar()("charge_port_door_open");
  const wake = useCommand("wake_up");
  return (
    <>
      <CommandFailure control={wake} testID="wake-failure" />
      {bar === null || bar === "relink_required" ? (
        <TileGrid names={["lock", "climate", "port"]} testID="quick" />
      ) : (
        <CommandBarNotice bar={bar} />
      )}
    </>
  );
}
