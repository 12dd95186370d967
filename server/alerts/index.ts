import { randomUUID } from "node:crypto";
import { getsNewData } from "../fleet/access";
import type { Link } from "../fleet/link";
import type { Services } from "../services";
import { announce } from "./announce";
import { installInboxRoutes } from "./inboxRoutes";
import { alertObserver } from "./observer";
import { recordEvents } from "./record";
import { installRuleRoutes } from "./ruleRoutes";

export interface Alerts {
  /** Puts an automation's notification in the user's inbox, and delivers it like an alert. */
  notify(link: Link, values: { name: string; text: string }): Promise<void>;
}

declare module "../services" {
  interface Services {
    alerts: Alerts;
  }
}

export function installAlerts(services: Services): void {
  const { db, clock, fleet, live } = services;
  fleet.observe(alertObserver(services));
  installRuleRoutes(services);
  installInboxRoutes(services);

  services.alerts = {
    async notify(link, values) {
      if (!getsNewData(link)) return;
      await db.transaction().execute((transaction) =>
        recordEvents(transaction, [
          {
            eventId: randomUUID(),
            link,
            fact: { type: "automation", values },
            at: clock.now(),
            position: null,
          },
        ]),
      );
      announce(live, link);
    },
  };
}
