import { catalogue, commandNames } from "@companion/core/commandCatalogue";
import {
  commandFolds,
  type CommandFold,
  type CommandGroup,
} from "@companion/core/commandSpec";
import { Section } from "components/kit/Section";
import { useCommandBar } from "hooks/useCommandBar";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CommandBarNotice } from "./CommandBarNotice";
import { Fold } from "./Fold";

const folds = Object.keys(commandFolds) as CommandFold[];

/** The common controls, then the group's folds; or the reason why this account has none of them. */
export function ControlGroup({
  group,
  children,
}: PropsWithChildren<{ group: CommandGroup }>): ReactElement {
  const { t } = useTranslation();
  const barOf = useCommandBar();
  const permitted = commandNames.some(
    (command) =>
      catalogue[command].group === group && barOf(command) !== "not_permitted",
  );

  return (
    <Section title={t(`commands.groups.${group}`)} testID={`group-${group}`}>
      {permitted ? (
        <>
          {children}
          {folds.map(
            (fold) =>
              commandFolds[fold] === group && <Fold key={fold} fold={fold} />,
          )}
        </>
      ) : (
        <CommandBarNotice bar="not_permitted" />
      )}
    </Section>
  );
}
