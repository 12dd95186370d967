import {
  type AlertEvent,
  type AlertType,
  alertTypes,
} from "@companion/core/alert";
import Bell from "@material-symbols/svg-400/rounded/notifications.svg";
import Tune from "@material-symbols/svg-400/rounded/tune.svg";
import { alertIcons } from "components/alerts/alertLook";
import { AlertRow } from "components/alerts/AlertRow";
import { UnreadBar } from "components/alerts/UnreadBar";
import { Chips } from "components/kit/Chips";
import { EmptyState } from "components/kit/EmptyState";
import { IconButton } from "components/kit/IconButton";
import { PagedList } from "components/kit/PagedList";
import { Screen } from "components/kit/Screen";
import { ConnectionBanner } from "components/vehicle/ConnectionBanner";
import { usePagedApi } from "hooks/usePagedApi";
import { useVehicles } from "hooks/useVehicles";
import type { ScreenProps } from "navigation/routes";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, StyleSheet } from "react-native";
import { space } from "utils/theme";

const filters = ["all", ...alertTypes] as const;

export function AlertInboxScreen({
  navigation,
}: ScreenProps<"AlertInbox">): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<AlertType | "all">("all");
  const type = filter === "all" ? undefined : filter;
  const query = usePagedApi<AlertEvent>("/alerts", { type });
  const namesCar = (useVehicles().data?.length ?? 0) > 1;
  const settings = {
    label: t("alerts.settings.title"),
    onPress: () => navigation.navigate("AlertSettings"),
  };

  const header = (
    <>
      <ConnectionBanner />
      <ScrollView
        horizontal
        // A mouse has no other way to reach the last chips.
        showsHorizontalScrollIndicator={Platform.OS === "web"}
        style={styles.filters}
        contentContainerStyle={styles.chips}
      >
        <Chips
          label={t("alerts.inbox.filter")}
          options={filters.map((value) => ({
            value,
            label: t(`alerts.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
          testID="alert-filter"
        />
      </ScrollView>
      {!type && <UnreadBar />}
    </>
  );
  const empty = type ? (
    <EmptyState
      icon={alertIcons[type]}
      title={t("alerts.inbox.noneOfType")}
      action={{
        label: t("alerts.inbox.showAll"),
        onPress: () => setFilter("all"),
      }}
      testID="alerts-empty"
    />
  ) : (
    <EmptyState
      icon={Bell}
      title={t("alerts.inbox.emptyTitle")}
      message={t("alerts.inbox.emptyMessage")}
      action={settings}
      testID="alerts-empty"
    />
  );

  return (
    <Screen
      title={t("alerts.title")}
      action={
        <IconButton icon={Tune} {...settings} testID="open-alert-settings" />
      }
      scroll={false}
      padded={false}
      testID="alert-inbox"
    >
      <PagedList
        query={query}
        keyOf={(alert) => alert.id}
        dateOf={(alert) => alert.at}
        renderItem={(alert) => <AlertRow alert={alert} namesCar={namesCar} />}
        header={header}
        empty={empty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { marginHorizontal: -space.l },
  chips: { paddingHorizontal: space.l },
});
