import {
  type AlertRule,
  alertRuleSchema,
  ruleChangeSchema,
  type RuleType,
  ruleTypes,
  thresholdFault,
} from "@companion/core/alertRule";
import { z } from "zod";
import type { Link } from "../fleet/link";
import { ApiError } from "../http/errors";
import type { Services } from "../services";
import { loadRules, saveRule } from "./rules";
import { ruleView } from "./ruleView";

export function installRuleRoutes(services: Services): void {
  const { http, db, fleet, live, clock } = services;

  async function viewer(link: Link): Promise<(type: RuleType) => AlertRule> {
    const rules = (await loadRules(db, [link]))(link);
    const car = await fleet.read(link.vin);
    return (type) => ruleView(link, type, rules, car, clock.now());
  }

  http.get(
    "/vehicles/:id/rules",
    { schema: { response: { 200: z.array(alertRuleSchema) } } },
    async ({ link }) => ruleTypes.map(await viewer(link)),
  );

  http.put(
    "/vehicles/:id/rules/:type",
    {
      schema: {
        params: z.object({ id: z.string(), type: z.enum(ruleTypes) }),
        body: ruleChangeSchema,
        response: { 200: alertRuleSchema },
      },
    },
    async ({ link, params: { type }, body }) => {
      const fault =
        typeof body.threshold === "number" &&
        thresholdFault(type, body.threshold);
      if (fault)
        throw new ApiError(400, "invalid_request", `threshold: ${fault}`);
      await saveRule(db, link, type, body);
      await fleet.refresh(link.vin);
      live.changed(link.userId, `/vehicles/${link.id}/rules`);
      return (await viewer(link))(type);
    },
  );
}
