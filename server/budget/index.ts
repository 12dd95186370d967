import { usageSchema } from "@companion/core/usage";
import type { Services } from "../services";
import { Budget } from "./budget";
import { sleepRecorder } from "./sleeps";
import { readUsage } from "./usage";

declare module "../services" {
  interface Services {
    budget: Budget;
  }
}

const itemOf = { data: "reads", command: "commands", wake: "wakes" } as const;

export async function installBudget(services: Services): Promise<void> {
  const { fleet, http, log, tesla } = services;
  const budget = (services.budget = new Budget(services));
  await budget.sync();
  tesla.transport.onBilled(({ vin, category }) =>
    budget.count(vin, { [itemOf[category]]: 1 }),
  );
  fleet.on("released", () => budget.syncSoon());
  fleet.observe(sleepRecorder);
  http.get(
    "/vehicles/:id/usage",
    { schema: { response: { 200: usageSchema } } },
    ({ link }) => readUsage(services, link),
  );
  http.addHook("onClose", () =>
    budget
      .sync()
      .catch((err: unknown) => log.warn({ err }, "the last counts were lost")),
  );
}
