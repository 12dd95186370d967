import type { CommandName } from "@companion/core/commandCatalogue";
import type { CommandParams } from "@companion/core/commandParams";
import { commandBar, type CommandBar } from "@companion/core/commandRules";
import { useServerInfo } from "./useServerInfo";
import { useVehicle } from "./useVehicle";

/** Tells why the active car cannot take a command, or `null` if it can. */
export function useCommandBar(): (
  command: CommandName,
  params?: CommandParams,
) => CommandBar | null {
  const vehicle = useVehicle();
  const signingProxy = useServerInfo().data?.signingProxy ?? true;
  return (command, params) =>
    commandBar(vehicle, { signingProxy }, command, params);
}
