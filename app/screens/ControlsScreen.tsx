import History from "@material-symbols/svg-400/rounded/history.svg";
import { CommandBarNotice } from "components/commands/CommandBarNotice";
import { ControlGroup } from "components/commands/ControlGroup";
import { HeatCard } from "components/commands/HeatCard";
import { KeeperCard } from "components/commands/KeeperCard";
import { LockCard } from "components/commands/LockCard";
import { TemperatureCard } from "components/commands/TemperatureCard";
import { TileGrid } from "components/commands/TileGrid";
import { IconButton } from "components/kit/IconButton";
import { Screen } from "components/kit/Screen";
import { Txt } from "components/kit/Txt";
import { ConnectionBanner } from "components/vehicle/ConnectionBanner";
import { useCommandBar } from "hooks/useCommandBar";
import { useSnapshot } from "hooks/useSnapshot";
import type { ScreenProps } from "navigation/routes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function ControlsScreen({
  navigation,
}: ScreenProps<"Controls">): ReactElement {
  const { t } = useTranslation();
  const bar = useCommandBar()("charge_port_door_open");
  const asleep = useSnapshot(
    ({ presence }) => presence === "asleep" || presence === "offline",
  );

  return (
    <Screen
      title={t("commands.title")}
      action={
        <IconButton
          icon={History}
          label={t("commands.history.title")}
          onPress={() => navigation.navigate("CommandHistory")}
          testID="command-history"
        />
      }
      testID="controls"
    >
      <ConnectionBanner />
      {bar !== "not_permitted" && <CommandBarNotice bar={bar} />}
      <ControlGroup group="access">
        <LockCard />
        {asleep && bar === null && (
          <Txt variant="caption" tone="muted">
            {t("commands.states.asleep")}
          </Txt>
        )}
        <TileGrid names={["frunk", "trunk", "windows"]} />
      </ControlGroup>
      <ControlGroup group="climate">
        <TileGrid names={["climate", "defrost"]} />
        <TemperatureCard />
        <HeatCard />
        <KeeperCard />
      </ControlGroup>
      <ControlGroup group="charging">
        <TileGrid names={["port", "charging"]} />
      </ControlGroup>
      <ControlGroup group="other">
        <TileGrid names={["sentry", "flash", "honk"]} />
      </ControlGroup>
    </Screen>
  );
}
