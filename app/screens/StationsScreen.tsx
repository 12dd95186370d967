import CloudOff from "@material-symbols/svg-400/rounded/cloud_off.svg";
import { EmptyState } from "components/kit/EmptyState";
import { Screen } from "components/kit/Screen";
import { Txt } from "components/kit/Txt";
import { NoOrigin } from "components/places/NoOrigin";
import { StationSearch } from "components/places/StationSearch";
import { useConnection } from "hooks/useConnection";
import { useOrigin } from "hooks/useOrigin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

const LICENCES = { by: "CC BY 4.0", bySa: "CC BY-SA 4.0" };

export function StationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { online } = useConnection();
  const origin = useOrigin();
  return (
    <Screen title={t("places.stations.title")}>
      {!online && (
        <EmptyState
          icon={CloudOff}
          title={t("places.stations.offline")}
          message={t("places.stations.offlineHint")}
          testID="stations-offline"
        />
      )}
      {online && !origin && <NoOrigin />}
      {online && origin && (
        <StationSearch
          around={origin.position}
          title={t(`places.stations.around${origin.source}`)}
        />
      )}
      <Txt variant="caption" tone="muted" testID="stations-credit">
        {t("places.stations.credit", LICENCES)}
      </Txt>
    </Screen>
  );
}
