import type { AlertEvent, AlertNews } from "@companion/core/alert";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { api } from "api/client";
import { i18n } from "i18n";
import { alertNotice, estimateId, estimateNotice } from "./alertNotices";
import { backgroundWork } from "./backgroundWork";
import { type Estimate, planEstimates } from "./chargeEstimates";
import { notifier } from "./notifier";
import { secrets } from "./secrets";

/** `alerts` is newest first; `notified` is false when the device could show no notification. */
type AlertHandler = (alerts: AlertEvent[], notified: boolean) => void;

/** How alerts reach this device. */
export interface PushGateway {
  /** Starts delivery for the sign-in that has this token. */
  register(token: string): Promise<void>;
  onAlert(handler: AlertHandler): () => void;
}

/** What this device has done so far, kept across launches. */
interface Ledger {
  sequence: number;
  estimates: Estimate[];
}

const LEDGER_KEY = "alertLedger";
const TOKEN_KEY = "alertToken";

async function readLedger(): Promise<Ledger> {
  const stored = await AsyncStorage.getItem(LEDGER_KEY);
  return stored ? JSON.parse(stored) : { sequence: 0, estimates: [] };
}

async function forgetAll(): Promise<void> {
  await AsyncStorage.removeItem(LEDGER_KEY);
  await notifier.withdrawAll();
}

/** Needs no push vendor: it fetches what the server has recorded, and notifies locally. */
class LocalPushGateway implements PushGateway {
  private readonly handlers = new Set<AlertHandler>();
  private queue: Promise<unknown> = Promise.resolve();

  async register(token: string): Promise<void> {
    await this.inTurn(async () => {
      if ((await secrets.get(TOKEN_KEY)) !== token) {
        await forgetAll();
        await secrets.set(TOKEN_KEY, token);
      }
      await notifier.prepare(i18n.t("alerts.title"));
      await backgroundWork.start();
    });
  }

  onAlert(handler: AlertHandler): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  /** Notifies of all that is new since the last time, and moves the charge estimates. */
  collect(): Promise<void> {
    return this.inTurn(() => this.deliver());
  }

  unregister(): Promise<void> {
    return this.inTurn(async () => {
      await secrets.remove(TOKEN_KEY);
      await forgetAll();
      await backgroundWork.stop();
    });
  }

  /** Two collections at once would both find the same alert new. */
  private inTurn(task: () => Promise<void>): Promise<void> {
    const done = this.queue.then(task);
    this.queue = done.catch(() => undefined);
    return done;
  }

  private async deliver(): Promise<void> {
    const ledger = await readLedger();
    const { alerts, charges } = await api.get<AlertNews>("/alerts/news", {
      after: ledger.sequence,
    });
    const allowed = (await notifier.permission()) === "granted";
    const { estimates, withdraw, schedule, foretold } = planEstimates(
      ledger.estimates,
      { alerts, charges: allowed && notifier.schedule ? charges : [] },
      Date.now(),
    );
    for (const vehicleId of withdraw)
      await notifier.withdraw(estimateId(vehicleId));
    for (const { charge, showAt } of schedule)
      await notifier.schedule?.(estimateNotice(charge), showAt);

    const untold = alerts.filter((alert) => !foretold.includes(alert));
    // Chrome on Android grants the permission, and then refuses to show anything.
    const notified =
      untold.length === 0 ||
      (allowed &&
        (await notifier.show(alertNotice(untold)).then(
          () => true,
          () => false,
        )));
    // Written last: after a crash the notice is shown again under its id, not lost.
    const sequence = alerts[0]?.sequence ?? ledger.sequence;
    await AsyncStorage.setItem(
      LEDGER_KEY,
      JSON.stringify({ sequence, estimates } satisfies Ledger),
    );
    if (alerts.length > 0)
      for (const handler of this.handlers) handler(alerts, notified);
  }
}

export const pushGateway = new LocalPushGateway();
