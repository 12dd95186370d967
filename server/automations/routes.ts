import {
  type Automation,
  automationChangeSchema,
  type AutomationInput,
  automationInputSchema,
  automationLimits,
  automationSchema,
} from "@companion/core/automation";
import {
  type ConditionCheck,
  conditionCheckSchema,
} from "@companion/core/automationCondition";
import { emptySnapshot } from "@companion/core/snapshot";
import { z } from "zod";
import { getsNewData, maySeePosition, visibleSnapshot } from "../fleet/access";
import type { Link } from "../fleet/link";
import { ApiError, notFound } from "../http/errors";
import type { Services } from "../services";
import { checkConditions, timeConditionOf } from "./conditions";
import type { Runner } from "./runner";
import { announce, type Runs } from "./runs";
import {
  addAutomation,
  automationsOf,
  changeAutomation,
  type StoredAutomation,
} from "./store";
import { nextWindow } from "./window";

const LIST = "/vehicles/:id/automations";
const ONE = `${LIST}/:automationId`;
const params = z.object({ id: z.string(), automationId: z.string() });
const response = { 200: automationSchema };

function guardPlaces(
  link: Link,
  { conditions }: Partial<AutomationInput>,
): void {
  if (
    !maySeePosition(link) &&
    conditions?.some(({ kind }) => kind === "location")
  )
    throw new ApiError(
      403,
      "not_permitted",
      "conditions: this account may not see the car's location",
    );
}

export function installAutomationRoutes(
  { http, db, fleet, live, clock, cluster }: Services,
  runs: Runs,
  runner: Runner,
): void {
  async function find(link: Link, id: string): Promise<StoredAutomation> {
    const all = await automationsOf(db, [link.id]);
    const found = all.find((automation) => automation.id === id);
    if (!found) throw notFound("automation");
    return found;
  }

  async function changed(link: Link): Promise<void> {
    await fleet.refresh(link.vin);
    announce(live, link);
  }

  async function change(
    link: Link,
    id: string,
    input: Partial<AutomationInput>,
  ): Promise<Automation> {
    await find(link, id);
    guardPlaces(link, input);
    await changeAutomation(db, id, input);
    await changed(link);
    return find(link, id);
  }

  async function checkNow(
    link: Link,
    { conditions }: Automation,
  ): Promise<ConditionCheck[]> {
    const car = await fleet.read(link.vin);
    const now = clock.now();
    const time = timeConditionOf(conditions);
    return checkConditions(
      conditions,
      visibleSnapshot(link, car?.snapshot ?? emptySnapshot),
      time && nextWindow(time, link.timeZone, now),
      now,
    );
  }

  http.get(
    LIST,
    { schema: { response: { 200: z.array(automationSchema) } } },
    ({ link }) => automationsOf(db, [link.id]),
  );

  http.post(
    LIST,
    { schema: { body: automationInputSchema, response } },
    async ({ link, body }) => {
      guardPlaces(link, body);
      const id = await cluster.exclusive(`automations:${link.id}`, async () => {
        const { perVehicle } = automationLimits;
        if ((await automationsOf(db, [link.id])).length >= perVehicle)
          throw new ApiError(
            409,
            "too_many_automations",
            `A car takes at most ${perVehicle} automations from one user`,
          );
        return addAutomation(db, link.id, body, clock.now());
      });
      await changed(link);
      return find(link, id);
    },
  );

  http.get(ONE, { schema: { params, response } }, ({ link, params }) =>
    find(link, params.automationId),
  );

  http.put(
    ONE,
    { schema: { params, body: automationInputSchema, response } },
    ({ link, params, body }) => change(link, params.automationId, body),
  );

  http.patch(
    ONE,
    { schema: { params, body: automationChangeSchema, response } },
    ({ link, params, body }) => change(link, params.automationId, body),
  );

  http.delete(ONE, { schema: { params } }, async ({ link, params }, reply) => {
    const { id } = await find(link, params.automationId);
    await db.deleteFrom("automations").where("id", "=", id).execute();
    await changed(link);
    return reply.status(204).send();
  });

  http.get(
    `${ONE}/checks`,
    { schema: { params, response: { 200: z.array(conditionCheckSchema) } } },
    async ({ link, params }) =>
      checkNow(link, await find(link, params.automationId)),
  );

  http.post(
    `${ONE}/test`,
    { schema: { params, response } },
    async ({ link, params }) => {
      const automation = await find(link, params.automationId);
      if (!getsNewData(link))
        throw new ApiError(409, "relink_required", "Re-link required");
      const checks = await checkNow(link, automation);
      const run = runs.prepare(link, automation, {
        checks,
        skipReason: null,
        test: true,
      });
      if (!(await runs.open(run)))
        throw new ApiError(409, "already_running", "It is running already");
      runner.start(run);
      return find(link, automation.id);
    },
  );
}
