import alerts from "./alerts.json";
import automations from "./automations.json";
import charging from "./charging.json";
import commands from "./commands.json";
import common from "./common.json";
import feed from "./feed.json";
import history from "./history.json";
import insights from "./insights.json";
import places from "./places.json";
import shell from "./shell.json";

export const ar = {
  alerts,
  automations,
  charging,
  commands,
  common,
  feed,
  history,
  insights,
  places,
  shell,
};
