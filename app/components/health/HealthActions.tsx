import Calculate from "@material-symbols/svg-400/rounded/calculate.svg";
import Calendar from "@material-symbols/svg-400/rounded/calendar_month.svg";
import Certificate from "@material-symbols/svg-400/rounded/workspace_premium.svg";
import { useNavigation } from "@react-navigation/native";
import { Banner } from "components/kit/Banner";
import { Button } from "components/kit/Button";
import { Card } from "components/kit/Card";
import { Row } from "components/kit/Row";
import { useDocument } from "hooks/useDocument";
import { errorText } from "i18n/errorText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function HealthActions({
  hasEstimate,
}: {
  hasEstimate: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const document = useDocument();
  return (
    <>
      {hasEstimate && (
        <Button
          icon={Certificate}
          label={t("insights.health.certificate")}
          busy={document.isPending}
          onPress={() => document.mutate({ kind: "certificate" })}
          testID="certificate"
        />
      )}
      {document.error && (
        <Banner
          tone="danger"
          message={errorText(document.error)}
          testID="document-error"
        />
      )}
      <Card flush>
        <Row
          icon={Calculate}
          title={t("common.details")}
          onPress={() => navigation.navigate("HealthDetails")}
          testID="health-details"
        />
        <Row
          icon={Calendar}
          title={t("insights.health.report")}
          onPress={() => navigation.navigate("Reports")}
          testID="open-reports"
        />
      </Card>
    </>
  );
}
