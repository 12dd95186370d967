import { catalogue, type CommandName } from "@companion/core/commandCatalogue";
import type {
  CommandParams,
  NumberParam,
  ParamSpec,
  ParamValue,
} from "@companion/core/commandParams";
import { KM_PER_MILE } from "@companion/core/units";
import { errorText } from "i18n/errorText";
import { useTranslation } from "react-i18next";
import type { CommandState } from "utils/commandAttempts";
import type { Formatter } from "utils/formatter";
import { useFormat } from "./useFormat";

interface CommandText {
  name(command: CommandName): string;
  label(param: string): string;
  value(spec: ParamSpec, value: ParamValue): string;
  /** The values alone; empty if there are none to show. */
  details(command: CommandName, params: CommandParams): string;
  summary(command: CommandName, params: CommandParams): string;
  question(
    command: CommandName,
    params: CommandParams,
  ): { title: string; message: string; confirmLabel: string };
  failure(
    state: Pick<CommandState, "command" | "errorCode" | "refusal" | "carValue">,
  ): string;
  /** How far it has come, or how it ended. */
  status(state: CommandState): string;
}

function amount(
  format: Formatter,
  { unit }: NumberParam,
  value: number,
): string {
  switch (unit) {
    case "%":
      return format.percent(value);
    case "A":
      return format.current(value);
    case "°C":
      return format.temperature(value, 1);
    case "mph":
      return format.speed(value * KM_PER_MILE);
    case "s":
      return format.duration(value / 60);
    default:
      return format.number(value, Number.isInteger(value) ? 0 : 1);
  }
}

export function useCommandText(): CommandText {
  const { t } = useTranslation();
  const format = useFormat();
  /** For keys that only some commands have. */
  const optional = (key: string, defaultValue = ""): string =>
    t(`commands.${key}`, { defaultValue });

  const text: CommandText = {
    name: (command) => t(`commands.names.${command}`),
    label: (param) => optional(`params.${param}`),

    value(spec, value) {
      if (spec.kind === "number") return amount(format, spec, Number(value));
      if (spec.kind === "switch") return t(value ? "common.on" : "common.off");
      if (spec.kind !== "choice") return String(value);
      return optional(
        `options.${Object.keys(spec.options).find((option) => spec.options[option] === value)}`,
      );
    },

    details(command, params) {
      const values = Object.entries(catalogue[command].params).flatMap(
        ([param, spec], index) => {
          const value = params[param];
          if (value === undefined || spec.kind === "pin" || !text.label(param))
            return [];
          // A second "On" would not say what is on.
          if (
            spec.kind === "switch" &&
            index > 0 &&
            text.label(param) !== text.label("on")
          )
            return value ? [text.label(param)] : [];
          return [text.value(spec, value)];
        },
      );
      return format.list([...new Set(values)]);
    },

    summary(command, params) {
      if (command === "actuate_trunk")
        return t(
          `commands.tiles.${params.which_trunk === "front" ? "openFrunk" : "moveTrunk"}`,
        );
      const details = text.details(command, params);
      return details
        ? t("commands.withDetails", { name: text.name(command), details })
        : text.name(command);
    },

    question: (command, params) => ({
      title: t("commands.confirm.title", {
        action: text.summary(command, params),
      }),
      message: optional(`confirm.${command}`, t("commands.confirm.other")),
      confirmLabel:
        command === "door_unlock"
          ? text.name(command)
          : t("commands.confirm.accept"),
    }),

    failure({ command, errorCode, refusal, carValue }) {
      if (errorCode === "refused")
        return t(`commands.refusals.${refusal ?? "other"}`);
      const [spec] = Object.values(catalogue[command].params);
      const value =
        spec && carValue !== null
          ? text.value(spec, carValue)
          : format.number(null);
      return t(`commands.errors.${errorCode}`, {
        value,
        defaultValue: errorText(errorCode),
      });
    },

    status(state) {
      if (state.status === "pending")
        return t(`commands.phases.${state.phase ?? "queued"}`);
      if (state.status === "failed") return text.failure(state);
      if (state.climateStarted) return t("commands.done.climateStarted");
      return optional(
        `done.${state.command}`,
        t(`commands.done.${state.alreadySo ? "alreadySo" : "other"}`),
      );
    },
  };
  return text;
}
