import type { Usage } from "@companion/core/usage";
import { Card } from "components/kit/Card";
import { Figure } from "components/kit/Figure";
import { FigureRow } from "components/kit/FigureRow";
import { Txt } from "components/kit/Txt";
import { useFormat } from "hooks/useFormat";
import { useSnapshot } from "hooks/useSnapshot";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function SpendCard({ usage }: { usage: Usage }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const delayed = useSnapshot((snapshot) => snapshot.budgetDelayed);
  const dollars = (amount: number | null): string =>
    format.money(amount, "USD", 2);
  const { hoursAsleep, hoursFollowed } = usage;
  const asleepPct = hoursFollowed > 0 ? (100 * hoursAsleep) / hoursFollowed : 0;
  return (
    <Card>
      <FigureRow>
        <Figure
          label={t("feed.spent")}
          value={dollars(usage.spentUsd)}
          note={t("feed.reads", { reads: format.number(usage.reads) })}
          testID="usage-spent"
        />
        <Figure
          label={t("feed.asleep")}
          value={t("feed.hours", {
            hours: format.number(hoursAsleep, hoursAsleep < 10 ? 1 : 0),
          })}
          note={t("feed.shareOfTime", { share: format.percent(asleepPct) })}
          testID="usage-asleep"
        />
      </FigureRow>
      <Txt variant="caption" tone="muted" testID="usage-budget">
        {t("feed.budget", {
          spent: dollars(usage.serverSpentUsd),
          budget: dollars(usage.budgetUsd),
        })}
      </Txt>
      {delayed ? (
        <Txt variant="caption" tone="warning" testID="usage-delayed">
          {t("feed.delayed")}
        </Txt>
      ) : null}
    </Card>
  );
}
