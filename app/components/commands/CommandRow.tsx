import type { CommandName } from "@companion/core/commandCatalogue";
import type { CommandParams } from "@companion/core/commandParams";
import { checkCommand } from "@companion/core/commandRules";
import Collapse from "@material-symbols/svg-400/rounded/keyboard_arrow_up.svg";
import Expand from "@material-symbols/svg-400/rounded/keyboard_arrow_down.svg";
import Send from "@material-symbols/svg-400/rounded/send.svg";
import { Button } from "components/kit/Button";
import { Icon } from "components/kit/Icon";
import { Row } from "components/kit/Row";
import { useCommand } from "hooks/useCommand";
import { useCommandText } from "hooks/useCommandText";
import { useSnapshot } from "hooks/useSnapshot";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  askedParams,
  defaultParams,
  presentParams,
} from "utils/commandDefaults";
import { space } from "utils/theme";
import { CommandParamsForm } from "./CommandParamsForm";
import { CommandStatus } from "./CommandStatus";

/** Any command of the catalogue: sent with a tap, or opened into its form. */
export function CommandRow({
  command,
}: {
  command: CommandName;
}): ReactElement {
  const { t } = useTranslation();
  const text = useCommandText();
  const shared = useCommand(command);
  // Rows can share a slot, as turning the speed limit on and off do.
  const control =
    shared.state?.command === command
      ? shared
      : { ...shared, state: null, pending: false };
  const { present, start } = useSnapshot((car) => ({
    present: presentParams(command, car),
    start: defaultParams(command, car),
  }));
  const [draft, setDraft] = useState<CommandParams | null>(null);
  const [showErrors, setShowErrors] = useState(false);
  const hasForm = askedParams(command).length > 0;
  const testID = `command-${command}`;

  async function submit(params: CommandParams): Promise<void> {
    const check = checkCommand(command, params);
    setShowErrors(!check.ok);
    if (
      check.ok &&
      (await control.send(command, check.params))?.status === "ok"
    )
      setDraft(null);
  }

  if (control.bar === "not_available" || control.bar === "not_permitted")
    return (
      <Row
        title={text.name(command)}
        subtitle={t(`commands.errors.${control.bar}`)}
        testID={testID}
      />
    );

  return (
    <View>
      <Row
        title={text.name(command)}
        subtitle={
          control.bar === "owner_only"
            ? t("commands.errors.owner_only")
            : text.details(command, present ?? {})
        }
        trailing={
          <Icon
            icon={hasForm ? (draft ? Collapse : Expand) : Send}
            tone={hasForm ? "muted" : "green"}
            mirrored={!hasForm}
          />
        }
        onPress={() =>
          hasForm ? setDraft(draft ? null : start) : void submit({})
        }
        disabled={control.disabled}
        testID={testID}
      />
      {(draft || control.state) && (
        <View style={styles.body}>
          {draft && (
            <>
              <CommandParamsForm
                command={command}
                value={draft}
                onChange={setDraft}
                showErrors={showErrors}
              />
              <Button
                compact
                label={t("commands.send")}
                disabled={control.disabled || control.pending}
                onPress={() => void submit(draft)}
                testID={`${testID}-send`}
              />
            </>
          )}
          <CommandStatus control={control} testID={`${testID}-status`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.l, paddingHorizontal: space.l, paddingBottom: space.l },
});
