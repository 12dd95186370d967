import LocationOff from "@material-symbols/svg-400/rounded/location_off.svg";
import { EmptyState } from "components/kit/EmptyState";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function NoOrigin(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={LocationOff}
      title={t("places.noOrigin.title")}
      message={t("places.noOrigin.hint")}
      testID="no-origin"
    />
  );
}
