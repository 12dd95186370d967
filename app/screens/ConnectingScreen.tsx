import { Button } from "components/kit/Button";
import { QueryView } from "components/kit/QueryView";
import { Screen } from "components/kit/Screen";
import { useVehicles } from "hooks/useVehicles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { signOut } from "utils/signOut";

/** Signed in, with no list of cars yet: neither stored nor fetched. */
export function ConnectingScreen(): ReactElement {
  const { t } = useTranslation();
  const vehicles = useVehicles();
  return (
    <Screen
      leave="none"
      footer={
        vehicles.isError && (
          <Button
            variant="quiet"
            label={t("shell.settings.signOut")}
            onPress={signOut}
          />
        )
      }
    >
      <QueryView query={vehicles}>{() => null}</QueryView>
    </Screen>
  );
}
