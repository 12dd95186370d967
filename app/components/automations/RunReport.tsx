import {
  automationLimits,
  type AutomationRun,
} from "@companion/core/automation";
import { Badge } from "components/kit/Badge";
import { Banner } from "components/kit/Banner";
import { Card } from "components/kit/Card";
import { Row } from "components/kit/Row";
import { Section } from "components/kit/Section";
import { Txt } from "components/kit/Txt";
import { useAutomationText } from "hooks/useAutomationText";
import { useFormat } from "hooks/useFormat";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CheckList } from "./CheckList";
import { resultLook } from "./resultLook";

export function RunReport({ run }: { run: AutomationRun }): ReactElement {
  const { t } = useTranslation();
  const text = useAutomationText();
  const format = useFormat();
  const { timeZone } = useVehicle();
  const { skipReason, failure, done } = run;
  const result = run.result ?? "running";

  function stepOf(index: number): "ok" | "failed" | "running" | "skipped" {
    if (index === done) return result;
    return index < done ? "ok" : "skipped";
  }

  return (
    <Section
      title={t(run.test ? "automations.lastTest" : "automations.lastRun")}
      action={
        <Badge
          {...resultLook[result]}
          label={t(`automations.results.${result}`)}
          testID="run-result"
        />
      }
    >
      <Txt tone="muted">{format.dateTime(run.at, timeZone)}</Txt>
      {skipReason ? (
        <Banner
          message={t(`automations.skipped.${skipReason}`, automationLimits)}
          testID="skip-reason"
        />
      ) : (
        <Card flush>
          {run.actions.map((action, index) => {
            const step = stepOf(index);
            return (
              <Row
                key={index}
                {...resultLook[step]}
                title={text.action(action)}
                subtitle={
                  step === "failed" && failure
                    ? text.failure(action, failure)
                    : t(
                        `automations.${step === "skipped" ? "notRun" : (`results.${step}` as const)}`,
                      )
                }
                testID={`step-${index}`}
              />
            );
          })}
        </Card>
      )}
      <CheckList checks={run.checks} testID="run-check" />
    </Section>
  );
}
