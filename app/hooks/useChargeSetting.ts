import {
  noIntent,
  wantedValue,
  type IntentEvent,
} from "@companion/core/settingIntent";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { dispatchIntent, useIntents } from "utils/intents";
import { useCommand, type CommandControl } from "./useCommand";
import { useVehicle } from "./useVehicle";

const paramNames = {
  set_charge_limit: "percent",
  set_charging_amps: "charging_amps",
} as const;

export interface ChargeSetting {
  /** Shown in place of the car's value, until the car has had its say. */
  wanted: number | null;
  /** The user is still choosing. */
  choosing: boolean;
  command: CommandControl;
  hold(value: number): void;
  choose(value: number): void;
  slip(): void;
}

/** The limit or the current of the active car. */
export function useChargeSetting(name: keyof typeof paramNames): ChargeSetting {
  const key = `${useVehicle().id} ${name}`;
  const command = useCommand(name);
  const intent = useIntents((intents) => intents[key] ?? noIntent);
  const dispatch = (event: IntentEvent): void =>
    dispatchIntent(key, event, (value) =>
      command.send(name, { [paramNames[name]]: value }),
    );

  // A suspended app's timer could fire much later, when the wish is long out of date.
  const leave = useEffectEvent(() => {
    dispatch({ type: "slip" });
    dispatch({ type: "settle" });
  });
  useEffect(() => {
    const watch = AppState.addEventListener(
      "change",
      (state) => state !== "active" && leave(),
    );
    return () => {
      watch.remove();
      leave();
    };
  }, []);

  const tried = command.state?.params[paramNames[name]];
  const retry = (): void => {
    dispatch({ type: "choose", value: Number(tried) });
    dispatch({ type: "settle" });
  };
  return {
    wanted: wantedValue(intent),
    choosing: intent.held !== null || intent.draft !== null,
    command:
      command.retry && tried !== undefined ? { ...command, retry } : command,
    hold: (value) => dispatch({ type: "hold", value }),
    choose: (value) => dispatch({ type: "choose", value }),
    slip: () => dispatch({ type: "slip" }),
  };
}
