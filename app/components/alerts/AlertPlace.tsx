import type { AlertEvent } from "@companion/core/alert";
import { positionOf } from "@companion/core/geo";
import { Card } from "components/kit/Card";
import { MapCanvas } from "components/map/MapCanvas";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

export function AlertPlace({
  alert,
}: {
  alert: AlertEvent;
}): ReactElement | null {
  const { t } = useTranslation();
  const position = positionOf(alert);
  if (!position) return null;
  const label = t("alerts.detail.place");
  return (
    <Card flush testID="alert-map">
      <MapCanvas
        label={label}
        markers={[{ id: alert.id, position, label }]}
        style={styles.map}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 240 } });
