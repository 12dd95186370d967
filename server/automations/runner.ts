import type { AutomationRun } from "@companion/core/automation";
import type { Action } from "@companion/core/automationAction";
import { getsNewData } from "../fleet/access";
import { ApiError } from "../http/errors";
import type { Services } from "../services";
import { announce, type Failure, failureOf, type Run, type Runs } from "./runs";

/** Carries out an open run's actions, one after another, until one fails. */
export class Runner {
  constructor(
    private readonly services: Services,
    private readonly runs: Runs,
  ) {}

  start(run: Run): void {
    if (run.record.result === "skipped") announce(this.services.live, run.link);
    else this.services.clock.run(() => this.toEnd(run));
  }

  private async toEnd(run: Run): Promise<unknown> {
    const { link, automation, claim, record } = run;
    const store = (
      progress: Partial<AutomationRun>,
    ): Promise<number | undefined> =>
      this.runs.update(link, claim, { ...record, ...progress });

    for (const [done, action] of record.actions.entries()) {
      const revision = await store({ done });
      if (revision === undefined) return;
      const failure =
        revision === automation.revision
          ? await this.perform(run, action)
          : failureOf("automation_changed");
      if (failure) return store({ done, result: "failed", failure });
    }
    return store({ done: record.actions.length, result: "ok" });
  }

  private async perform(
    { link: { id }, automation: { name } }: Run,
    { kind, params }: Action,
  ): Promise<Failure | null> {
    const { links, alerts, commands } = this.services;
    // Access may have ended since the last action.
    const link = await links.byId.get(id);
    if (!link || !getsNewData(link)) return failureOf("relink_required");
    if (kind === "notify") {
      await alerts.notify(link, { name, text: String(params.text) });
      return null;
    }
    try {
      const { errorCode, refusal, carValue } = await commands.run(link, {
        command: kind,
        params,
        source: "automation",
        sourceName: name,
      });
      return errorCode === null || errorCode === "superseded"
        ? null
        : { errorCode, refusal, carValue };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // The parameters were valid when saved. Only the attached charger's maximum can have changed.
      return failureOf(
        error.code === "invalid_request" ? "current_too_high" : error.code,
      );
    }
  }
}
