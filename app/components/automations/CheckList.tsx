import type { ConditionCheck } from "@companion/core/automationCondition";
import { Badge } from "components/kit/Badge";
import { Card } from "components/kit/Card";
import { Row } from "components/kit/Row";
import { useAutomationText } from "hooks/useAutomationText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

const tones = { true: "green", false: "muted", null: "warning" } as const;

/** Each condition, with the value that was found and its age. */
export function CheckList({
  checks,
  testID,
}: {
  checks: ConditionCheck[];
  testID: string;
}): ReactElement {
  const { t } = useTranslation();
  const text = useAutomationText();
  return (
    <Card flush>
      {checks.map((check, index) => (
        <Row
          key={index}
          title={text.condition(check.condition)}
          subtitle={text.finding(check)}
          trailing={
            <Badge
              label={t(`automations.holds.${check.holds}`)}
              tone={tones[`${check.holds}`]}
            />
          }
          testID={`${testID}-${index}`}
        />
      ))}
    </Card>
  );
}
