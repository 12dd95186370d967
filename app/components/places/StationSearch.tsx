import { distanceKm, type Position } from "@companion/core/geo";
import type { Station } from "@companion/core/station";
import { keepPreviousData } from "@tanstack/react-query";
import { QueryView } from "components/kit/QueryView";
import { Section } from "components/kit/Section";
import { MapCanvas } from "components/map/MapCanvas";
import { useApi } from "hooks/useApi";
import { useStationFacts } from "hooks/useStationFacts";
import { useVehiclePath } from "hooks/useVehicle";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { mapStyles } from "./mapStyles";
import { PlaceSheet } from "./PlaceSheet";
import { StationFilters, type StationFilter } from "./StationFilters";
import { StationList } from "./StationList";

interface StationSearchProps {
  around: Position;
  title: string;
}

export function StationSearch({
  around,
  title,
}: StationSearchProps): ReactElement {
  const { t } = useTranslation();
  const factsOf = useStationFacts();
  const [filter, setFilter] = useState<StationFilter>({ radiusKm: 25 });
  const [open, setOpen] = useState<Station | null>(null);
  const listed = useApi<{ items: Station[] }>("/stations", {
    params: { ...around, ...filter },
    placeholderData: keepPreviousData,
  });
  const nearby = useApi<{ items: Station[] }>(useVehiclePath("/nearby-sites"));

  // Tesla's sites name no connectors, and their distances are from the car.
  const filtered = filter.connector !== undefined || filter.minKW !== undefined;
  const teslaSites = (filtered ? [] : (nearby.data?.items ?? []))
    .map((site) => ({ ...site, distanceKm: distanceKm(around, site) }))
    .filter((site) => site.distanceKm <= filter.radiusKm);
  const stations = [...teslaSites, ...(listed.data?.items ?? [])].sort(
    (a, b) => a.distanceKm - b.distanceKm,
  );

  return (
    <>
      <MapCanvas
        label={t("places.stations.title")}
        center={around}
        markers={stations.map((station) => ({
          id: station.id,
          position: { lat: station.lat, lon: station.lon },
          label: station.name,
          kind: "charger",
          selected: station.id === open?.id,
          onPress: () => setOpen(station),
        }))}
        style={mapStyles.short}
        testID="stations-map"
      />
      <StationFilters value={filter} onChange={setFilter} />
      <Section title={title}>
        <QueryView query={listed}>
          {() => <StationList stations={stations} onOpen={setOpen} />}
        </QueryView>
      </Section>
      {open && (
        <PlaceSheet
          name={open.name}
          position={open}
          details={[
            ...factsOf(open),
            t("places.stations.source", { provider: open.provider }),
          ]}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
