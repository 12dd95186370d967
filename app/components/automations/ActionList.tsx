import { automationLimits } from "@companion/core/automation";
import type { Action } from "@companion/core/automationAction";
import Up from "@material-symbols/svg-400/rounded/arrow_upward.svg";
import { IconButton } from "components/kit/IconButton";
import { Section } from "components/kit/Section";
import { useCommandText } from "hooks/useCommandText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionChoices } from "./ActionChoices";
import { ActionFields } from "./ActionFields";
import { AddPart } from "./AddPart";
import { PartCard } from "./PartCard";

interface ActionListProps {
  actions: Action[];
  onChange: (actions: Action[]) => void;
  faults: string[];
}

export function ActionList({
  actions,
  onChange,
  faults,
}: ActionListProps): ReactElement {
  const { t } = useTranslation();
  const commands = useCommandText();

  function splice(start: number, count: number, ...added: Action[]): void {
    onChange([
      ...actions.slice(0, start),
      ...added,
      ...actions.slice(start + count),
    ]);
  }

  return (
    <Section
      title={t("automations.form.actions")}
      note={t("automations.form.actionsNote")}
    >
      {actions.map((action, index) => {
        const { kind } = action;
        const title = t("automations.form.numbered", {
          place: index + 1,
          name:
            kind === "notify" ? t("automations.notify") : commands.name(kind),
        });
        return (
          <PartCard
            key={`${kind}-${index}`}
            title={title}
            buttons={
              index > 0 && (
                <IconButton
                  icon={Up}
                  label={t("automations.form.moveUp", { title })}
                  onPress={() =>
                    splice(index - 1, 2, action, actions[index - 1]!)
                  }
                  testID="move-up"
                />
              )
            }
            onRemove={() => splice(index, 1)}
            testID={`action-${index}`}
          >
            <ActionFields
              action={action}
              onChange={(params) => splice(index, 1, { kind, params })}
              invalid={faults.some((path) =>
                path.startsWith(`actions.${index}.`),
              )}
            />
          </PartCard>
        );
      })}
      {actions.length < automationLimits.actions && (
        <AddPart
          label={t("automations.form.addAction")}
          error={
            faults.includes("actions") ? t("automations.form.noAction") : null
          }
          testID="add-action"
        >
          {(close) => (
            <ActionChoices
              onPick={(action) => {
                onChange([...actions, action]);
                close();
              }}
            />
          )}
        </AddPart>
      )}
    </Section>
  );
}
