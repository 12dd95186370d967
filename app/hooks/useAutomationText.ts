import type { AutomationRun } from "@companion/core/automation";
import { type Action, needsConsent } from "@companion/core/automationAction";
import type {
  Condition,
  ConditionCheck,
  ConditionOf,
} from "@companion/core/automationCondition";
import { confirm } from "components/kit/confirm";
import { errorText } from "i18n/errorText";
import { useTranslation } from "react-i18next";
import { useCommandText } from "./useCommandText";
import { useFormat } from "./useFormat";
import { useVehicle } from "./useVehicle";

type StateCondition = ConditionOf<"chargeState" | "vehicleState">;
type LevelKind = Extract<Condition, { value: number }>["kind"];

interface AutomationText {
  level(kind: LevelKind, value: number): string;
  state(state: StateCondition["value"]): string;
  condition(condition: Condition): string;
  /** The value that was found, and its age. */
  finding(check: ConditionCheck): string;
  action(action: Action): string;
  failure(
    action: Action,
    failure: NonNullable<AutomationRun["failure"]>,
  ): string;
  /** Asks before switching on what opens the car with nobody there to confirm. */
  consent(actions: Action[]): Promise<boolean>;
}

export function useAutomationText(): AutomationText {
  const { t } = useTranslation();
  const format = useFormat();
  const commands = useCommandText();
  const { timeZone } = useVehicle();

  function valueOf({ kind }: Condition, value: number | string): string {
    switch (kind) {
      case "time":
        return format.dateTime(value, timeZone);
      case "location":
        return t("automations.away", {
          distance: format.distance(Number(value), 1),
        });
      case "chargeState":
      case "vehicleState":
        return text.state(value as StateCondition["value"]);
      case "battery":
        return format.percent(Number(value));
      default:
        return format.temperature(Number(value), 1);
    }
  }

  const text: AutomationText = {
    level: (kind, value) =>
      kind === "battery" ? format.percent(value) : format.temperature(value),
    state: (state) => t(`automations.states.${state}`),

    condition(condition) {
      const { kind, op, value } = condition;
      if (kind === "time")
        return t(`automations.says.${op}`, {
          days: format.weekdays(value.days),
          time: format.timeOfDay(value.time),
          until: "until" in value ? format.timeOfDay(value.until) : "",
        });
      if (kind === "location")
        return t(`automations.says.${op}`, {
          radius: format.distance(value.radiusKm, 1),
        });
      return t(`automations.says.${op}`, {
        kind: t(`automations.kinds.${kind}`),
        value:
          kind === "chargeState" || kind === "vehicleState"
            ? text.state(value)
            : text.level(kind, value),
      });
    },

    finding({ condition, value, ageSeconds }) {
      if (value === null) return t("automations.noValue");
      return ageSeconds === null
        ? valueOf(condition, value)
        : t("automations.pair", {
            first: valueOf(condition, value),
            second: format.age(ageSeconds),
          });
    },

    action: ({ kind, params }) =>
      kind === "notify"
        ? t("automations.pair", {
            first: t("automations.notify"),
            second: String(params.text),
          })
        : commands.summary(kind, params),

    failure: ({ kind }, failure) =>
      kind === "notify"
        ? errorText(failure.errorCode)
        : commands.failure({ ...failure, command: kind }),

    async consent(actions) {
      const risky = actions.filter(needsConsent).map(text.action);
      return (
        risky.length === 0 ||
        confirm({
          title: t("automations.consent.title"),
          message: t("automations.consent.message", {
            actions: format.list(risky),
          }),
          confirmLabel: t("automations.consent.accept"),
          destructive: true,
        })
      );
    },
  };
  return text;
}
