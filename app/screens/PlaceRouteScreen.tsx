import type { Route } from "@companion/core/station";
import { Banner } from "components/kit/Banner";
import { Figure } from "components/kit/Figure";
import { FigureRow } from "components/kit/FigureRow";
import { QueryView } from "components/kit/QueryView";
import { Screen } from "components/kit/Screen";
import { MapCanvas } from "components/map/MapCanvas";
import { mapStyles } from "components/places/mapStyles";
import { NoOrigin } from "components/places/NoOrigin";
import { SendToCar } from "components/places/SendToCar";
import { useApi } from "hooks/useApi";
import { useFormat } from "hooks/useFormat";
import { useOrigin } from "hooks/useOrigin";
import type { ScreenProps } from "navigation/routes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function PlaceRouteScreen({
  route: { params },
}: ScreenProps<"PlaceRoute">): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const from = useOrigin()?.position;
  const to = { lat: Number(params.lat), lon: Number(params.lon) };
  const route = useApi<Route>(from ? "/route" : null, {
    params: {
      fromLat: from?.lat,
      fromLon: from?.lon,
      toLat: to.lat,
      toLon: to.lon,
    },
  });
  return (
    <Screen
      title={t("places.route.title")}
      footer={route.data && <SendToCar to={to} />}
    >
      {from ? (
        <QueryView query={route}>
          {({ kind, path, distanceKm, minutes }) => (
            <>
              <MapCanvas
                label={t("places.route.title")}
                lines={[
                  {
                    id: kind,
                    points: path.map(([lat, lon]) => ({ lat, lon })),
                    dashed: kind === "straight",
                  },
                ]}
                markers={[
                  {
                    id: "end",
                    position: to,
                    label: params.name,
                    kind: "charger",
                  },
                ]}
                style={mapStyles.tall}
              />
              {kind === "straight" && (
                <Banner
                  title={params.name}
                  message={t("places.route.straight")}
                  testID="straight-line"
                />
              )}
              <FigureRow>
                <Figure
                  label={t("places.route.distance")}
                  {...format.parts("distance", distanceKm, 1)}
                />
                {minutes !== null && (
                  <Figure
                    label={t("places.route.duration")}
                    value={format.duration(minutes)}
                    testID="route-duration"
                  />
                )}
              </FigureRow>
            </>
          )}
        </QueryView>
      ) : (
        <NoOrigin />
      )}
    </Screen>
  );
}
