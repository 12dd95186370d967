import type { CommandLog } from "@companion/core/command";
import History from "@material-symbols/svg-400/rounded/history.svg";
import { invalidatePath } from "api/queryClient";
import { HistoryRow } from "components/commands/HistoryRow";
import { EmptyState } from "components/kit/EmptyState";
import { PagedList } from "components/kit/PagedList";
import { Screen } from "components/kit/Screen";
import { useLiveMessage } from "hooks/useLiveMessage";
import { usePagedApi } from "hooks/usePagedApi";
import { useVehicle, useVehiclePath } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function CommandHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useVehicle();
  const path = useVehiclePath("/commands");
  const query = usePagedApi<CommandLog>(path);
  useLiveMessage("command", () => void invalidatePath(path));

  return (
    <Screen title={t("commands.history.title")} scroll={false} padded={false}>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        dateOf={({ at }) => at}
        timeZone={timeZone}
        renderItem={(row) => <HistoryRow row={row} timeZone={timeZone} />}
        empty={
          <EmptyState
            icon={History}
            title={t("commands.history.emptyTitle")}
            message={t("commands.history.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
