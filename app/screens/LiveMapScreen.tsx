import type { ChargePlace } from "@companion/core/chargeSession";
import { DrivingRow } from "components/dashboard/DrivingRow";
import { Card } from "components/kit/Card";
import { QueryView } from "components/kit/QueryView";
import { Row } from "components/kit/Row";
import { Screen } from "components/kit/Screen";
import { Section } from "components/kit/Section";
import { ToggleRow } from "components/kit/ToggleRow";
import { Txt } from "components/kit/Txt";
import { CarMap } from "components/places/CarMap";
import { PlaceSheet } from "components/places/PlaceSheet";
import { ConnectionBanner } from "components/vehicle/ConnectionBanner";
import { useApi } from "hooks/useApi";
import { useFormat } from "hooks/useFormat";
import { useVehiclePath } from "hooks/useVehicle";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function LiveMapScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [rotate, setRotate] = useState(false);
  const [open, setOpen] = useState<ChargePlace | null>(null);
  const places = useApi<{ items: ChargePlace[] }>(
    useVehiclePath("/sessions/places"),
  );
  const lastCharged = (place: ChargePlace): string =>
    t("places.map.lastCharged", { date: format.date(place.lastAt) });

  return (
    <Screen title={t("places.map.title")}>
      <ConnectionBanner />
      <CarMap
        rotate={rotate}
        markers={places.data?.items.map((place) => ({
          id: place.id,
          position: { lat: place.lat, lon: place.lon },
          label: lastCharged(place),
          kind: "charger",
          onPress: () => setOpen(place),
        }))}
        testID="live-map"
      />
      <DrivingRow />
      <Card flush>
        <ToggleRow
          title={t("places.map.rotate")}
          value={rotate}
          onChange={setRotate}
          testID="rotate"
        />
      </Card>
      <Section title={t("places.map.charged")}>
        <QueryView query={places}>
          {({ items }) =>
            items.length === 0 ? (
              <Txt tone="muted">{t("places.map.noPlaces")}</Txt>
            ) : (
              <Card flush>
                {items.map((place) => (
                  <Row
                    key={place.id}
                    title={lastCharged(place)}
                    value={place.type ?? undefined}
                    onPress={() => setOpen(place)}
                  />
                ))}
              </Card>
            )
          }
        </QueryView>
      </Section>
      {open && (
        <PlaceSheet
          name={t("places.map.place")}
          position={open}
          details={[lastCharged(open)]}
          onClose={() => setOpen(null)}
        />
      )}
    </Screen>
  );
}
