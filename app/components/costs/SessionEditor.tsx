import {
  type ChargeSession,
  MAX_PRICE_PER_KWH,
} from "@companion/core/chargeSession";
import { type PriceSettings, sessionCostOf } from "@companion/core/prices";
import { api } from "api/client";
import { SessionSummary } from "components/health/SessionSummary";
import { Card } from "components/kit/Card";
import { Figure } from "components/kit/Figure";
import { FigureRow } from "components/kit/FigureRow";
import { NumberField } from "components/kit/NumberField";
import { Txt } from "components/kit/Txt";
import { useApi } from "hooks/useApi";
import { useFormat } from "hooks/useFormat";
import { useNumberInput } from "hooks/useNumberInput";
import { useVehicle, useVehiclePath } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet } from "components/kit/FormSheet";

export function SessionEditor({
  session,
}: {
  session: ChargeSession;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useVehicle();
  const path = useVehiclePath("");
  const prices = useApi<PriceSettings>("/prices").data;
  const usual = prices?.electricityPerKWh ?? null;
  const {
    value: costPerKWh,
    changed,
    problem,
    field,
  } = useNumberInput(session.costPerKWh, {
    min: 0,
    max: MAX_PRICE_PER_KWH,
    optional: true,
  });
  const body = costPerKWh === undefined ? undefined : { costPerKWh };
  const cost = body && sessionCostOf({ ...session, ...body }, usual);

  return (
    <FormSheet
      title={t("insights.sessions.one")}
      body={body}
      changed={changed}
      send={(price) => api.patch(`${path}/sessions/${session.id}`, price)}
      invalidates={[`${path}/sessions`, `${path}/analytics`]}
    >
      {(showErrors) => (
        <>
          <Txt tone="muted">{format.date(session.start, timeZone)}</Txt>
          <Card>
            <SessionSummary session={session} />
            <FigureRow>
              <Figure
                label={t("insights.sessions.outside")}
                {...format.parts("temperature", session.avgOutsideC, 1)}
              />
              <Figure
                label={t("insights.sessions.cost")}
                value={format.money(cost, prices?.currency ?? "")}
                testID="session-cost"
              />
            </FigureRow>
          </Card>
          <NumberField
            label={t("insights.sessions.price")}
            {...field}
            placeholder={format.editable(usual)}
            hint={t("insights.sessions.priceHint")}
            error={showErrors ? problem : undefined}
            testID="session-price"
          />
        </>
      )}
    </FormSheet>
  );
}
