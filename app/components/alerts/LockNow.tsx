import Lock from "@material-symbols/svg-400/rounded/lock.svg";
import { CommandBarNotice } from "components/commands/CommandBarNotice";
import { CommandStatus } from "components/commands/CommandStatus";
import { Banner } from "components/kit/Banner";
import { Button } from "components/kit/Button";
import { useCommand } from "hooks/useCommand";
import { useSnapshot } from "hooks/useSnapshot";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

/** Settles an "unlocked" alert of the active car on the spot. */
export function LockNow(): ReactElement {
  const { t } = useTranslation();
  const locked = useSnapshot((car) => car.locked);
  const control = useCommand("door_lock");
  if (locked) {
    return (
      <Banner
        tone="green"
        message={t("alerts.detail.lockedSince")}
        testID="alert-locked"
      />
    );
  }
  return (
    <>
      {control.bar && <CommandBarNotice bar={control.bar} />}
      <CommandStatus control={control} />
      <Button
        icon={Lock}
        label={t("alerts.detail.lock")}
        busy={control.pending}
        disabled={control.disabled}
        onPress={() => void control.send("door_lock")}
        testID="alert-lock"
      />
    </>
  );
}
