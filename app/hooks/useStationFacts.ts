import type { Station } from "@companion/core/station";
import { useTranslation } from "react-i18next";
import { connectorNames } from "utils/connectorNames";
import { useFormat } from "./useFormat";

/** One line for each thing that is known about a station. */
export function useStationFacts(): (station: Station) => string[] {
  const { t } = useTranslation();
  const format = useFormat();
  return ({
    operator,
    connectors,
    availableStalls: free,
    totalStalls: total,
  }) => {
    const plugs = connectors.map(({ type, kw }) =>
      t("places.stations.plug", {
        type: connectorNames[type],
        power: format.power(kw),
      }),
    );
    const stalls =
      free === null || total === null
        ? null
        : t("places.stations.stalls", { free, total });
    return [...new Set([operator, ...plugs, stalls])].filter(
      (fact) => fact !== null,
    );
  };
}
