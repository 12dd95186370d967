import type { Position } from "@companion/core/geo";
import { CommandBarNotice } from "components/commands/CommandBarNotice";
import { CommandStatus } from "components/commands/CommandStatus";
import { Button } from "components/kit/Button";
import { useCommand } from "hooks/useCommand";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function SendToCar({ to }: { to: Position }): ReactElement {
  const { t } = useTranslation();
  const { bar, disabled } = useCommand("navigation_request");
  // A named control shares its state, and would show another place's result here.
  const control = useCommand();
  return (
    <>
      <CommandBarNotice bar={bar} />
      <CommandStatus control={control} testID="send-status" />
      <Button
        label={t("places.sendToCar")}
        onPress={() =>
          control.send("navigation_request", { value: `${to.lat},${to.lon}` })
        }
        busy={control.pending}
        disabled={disabled}
        testID="send-to-car"
      />
    </>
  );
}
