import type { Station } from "@companion/core/station";
import EvStation from "@material-symbols/svg-400/rounded/ev_station.svg";
import { Button } from "components/kit/Button";
import { Card } from "components/kit/Card";
import { EmptyState } from "components/kit/EmptyState";
import { Row } from "components/kit/Row";
import { useFormat } from "hooks/useFormat";
import { useStationFacts } from "hooks/useStationFacts";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

const PAGE = 10;

interface StationListProps {
  stations: Station[];
  onOpen: (station: Station) => void;
}

export function StationList({
  stations,
  onOpen,
}: StationListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const factsOf = useStationFacts();
  const [shown, setShown] = useState(PAGE);
  if (stations.length === 0)
    return (
      <EmptyState
        icon={EvStation}
        title={t("places.stations.none")}
        message={t("places.stations.noneHint")}
        testID="no-stations"
      />
    );
  return (
    <>
      <Card flush>
        {stations.slice(0, shown).map((station) => (
          <Row
            key={station.id}
            title={station.name}
            subtitle={factsOf(station).join("\n")}
            value={format.distance(station.distanceKm, 1)}
            onPress={() => onOpen(station)}
            testID="station-row"
          />
        ))}
      </Card>
      {stations.length > shown && (
        <Button
          variant="secondary"
          label={t("places.stations.more")}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </>
  );
}
