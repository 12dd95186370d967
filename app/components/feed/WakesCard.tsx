import type { Usage } from "@companion/core/usage";
import Bedtime from "@material-symbols/svg-400/rounded/bedtime.svg";
import Car from "@material-symbols/svg-400/rounded/directions_car.svg";
import Group from "@material-symbols/svg-400/rounded/group.svg";
import Person from "@material-symbols/svg-400/rounded/person.svg";
import Schedule from "@material-symbols/svg-400/rounded/schedule.svg";
import { Card } from "components/kit/Card";
import { Row } from "components/kit/Row";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

const icons = {
  you: Person,
  automation: Schedule,
  otherDriver: Group,
  elsewhere: Car,
};

export function WakesCard({ wakes }: Pick<Usage, "wakes">): ReactElement {
  const { t } = useTranslation();
  if (wakes.length === 0) {
    return (
      <Card flush>
        <Row icon={Bedtime} title={t("feed.noWakes")} testID="usage-no-wakes" />
      </Card>
    );
  }
  return (
    <Card flush>
      {wakes.map(({ cause, name, count }) => (
        <Row
          key={`${cause} ${name}`}
          icon={icons[cause]}
          title={name ?? t(`feed.causes.${cause}`)}
          subtitle={name === null ? undefined : t("feed.causes.automation")}
          value={t("feed.wakes", { count })}
          testID={`usage-wakes-${cause}`}
        />
      ))}
    </Card>
  );
}
