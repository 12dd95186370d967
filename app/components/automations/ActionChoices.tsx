import {
  type Action,
  automatedCommands,
} from "@companion/core/automationAction";
import { catalogue, type CommandName } from "@companion/core/commandCatalogue";
import { type CommandGroup, commandGroups } from "@companion/core/commandSpec";
import { Card } from "components/kit/Card";
import { Chips } from "components/kit/Chips";
import { Row } from "components/kit/Row";
import { useCommandBar } from "hooks/useCommandBar";
import { useCommandText } from "hooks/useCommandText";
import { useSnapshot } from "hooks/useSnapshot";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { defaultParams } from "utils/commandDefaults";

const common: CommandName[] = [
  "auto_conditioning_start",
  "set_charge_limit",
  "set_charging_amps",
  "door_lock",
];

/** Schedules name themselves by an id, and have their own editor on the Charging screen. */
const offered = automatedCommands.filter(
  (command) => !("id" in catalogue[command].params),
);

export function ActionChoices({
  onPick,
}: {
  onPick: (action: Action) => void;
}): ReactElement {
  const { t } = useTranslation();
  const text = useCommandText();
  const barOf = useCommandBar();
  const snapshot = useSnapshot((car) => car);
  const [group, setGroup] = useState<CommandGroup | "common">("common");
  const commands =
    group === "common"
      ? common
      : offered.filter((command) => catalogue[command].group === group);

  return (
    <>
      <Chips
        label={t("automations.form.addAction")}
        options={(["common", ...commandGroups] as const).map((value) => ({
          value,
          label:
            value === "common" || value === "charging"
              ? t(`automations.groups.${value}`)
              : t(`commands.groups.${value}`),
        }))}
        value={group}
        onChange={setGroup}
        testID="group"
      />
      <Card flush>
        {commands.map((kind) => {
          const bar = barOf(kind);
          return (
            <Row
              key={kind}
              title={text.name(kind)}
              subtitle={bar ? t(`commands.errors.${bar}`) : undefined}
              // The key can still be added, and the action's card says how.
              disabled={bar !== null && bar !== "key_required"}
              onPress={() =>
                onPick({ kind, params: defaultParams(kind, snapshot) })
              }
              testID={`add-${kind}`}
            />
          );
        })}
        {group === "common" && (
          <Row
            title={t("automations.notify")}
            onPress={() => onPick({ kind: "notify", params: { text: "" } })}
            testID="add-notify"
          />
        )}
      </Card>
    </>
  );
}
