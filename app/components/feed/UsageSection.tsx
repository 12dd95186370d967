import type { Usage } from "@companion/core/usage";
import { QueryView } from "components/kit/QueryView";
import { Section } from "components/kit/Section";
import { useApi } from "hooks/useApi";
import { useVehiclePath } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SpendCard } from "./SpendCard";
import { WakesCard } from "./WakesCard";

export function UsageSection(): ReactElement {
  const { t } = useTranslation();
  const query = useApi<Usage>(useVehiclePath("/usage"), { staleTime: 0 });
  return (
    <Section title={t("feed.title")} note={t("feed.note")} testID="usage">
      <QueryView query={query}>
        {(usage) => (
          <>
            <SpendCard usage={usage} />
            <WakesCard wakes={usage.wakes} />
          </>
        )}
      </QueryView>
    </Section>
  );
}
