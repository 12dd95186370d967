import Pdf from "@material-symbols/svg-400/rounded/picture_as_pdf.svg";
import { Banner } from "components/kit/Banner";
import { Card } from "components/kit/Card";
import { EmptyState } from "components/kit/EmptyState";
import { PagedList } from "components/kit/PagedList";
import { Row } from "components/kit/Row";
import { Screen } from "components/kit/Screen";
import { useDocument } from "hooks/useDocument";
import { useFormat } from "hooks/useFormat";
import { usePagedApi } from "hooks/usePagedApi";
import { useVehiclePath } from "hooks/useVehicle";
import { errorText } from "i18n/errorText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const months = usePagedApi<{ month: string }>(
    useVehiclePath("/analytics/months"),
  );
  const document = useDocument();
  const { variables: asked, isPending, error } = document;
  const making = isPending && asked?.kind === "report" ? asked.month : null;

  return (
    <Screen
      title={t("insights.health.report")}
      scroll={false}
      padded={false}
      footer={
        error && (
          <Banner
            tone="danger"
            message={errorText(error)}
            testID="document-error"
          />
        )
      }
    >
      <PagedList
        query={months}
        keyOf={({ month }) => month}
        renderItem={({ month }) => (
          <Card flush>
            <Row
              icon={Pdf}
              title={format.month(month)}
              value={month === making ? t("common.loading") : undefined}
              disabled={isPending}
              onPress={() => document.mutate({ kind: "report", month })}
              testID="report-month"
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon={Pdf}
            title={t("insights.reports.emptyTitle")}
            message={t("insights.reports.emptyMessage")}
            testID="no-reports"
          />
        }
      />
    </Screen>
  );
}
