import { SEND_LIMIT_MS } from "@companion/core/command";
import { catalogue, type CommandName } from "@companion/core/commandCatalogue";
import { showsEffect } from "@companion/core/commandEffect";
import type { CommandParams } from "@companion/core/commandParams";
import { positionOf } from "@companion/core/geo";
import type { Reading } from "@companion/core/snapshot";
import { SECOND } from "@companion/core/time";
import { toFlag } from "../db/tables";
import type { CommandAnswer } from "../tesla/commandAnswer";
import { isTeslaError } from "../tesla/errors";
import { CarLine, type Tools } from "./carLine";
import { CommandFailure, errorCodeOf, type Ending } from "./ending";
import type { Job, SharedWake } from "./job";
import { isTrusted } from "./trust";

/** A car can take a moment to show a change, so one contrary reading does not settle it. */
const READ_BACK_PAUSES_MS = [0, 2 * SECOND];
/** A car that has just come online may still turn commands away. */
const STARTING_UP_PAUSES_MS = [SECOND, 3 * SECOND];

/** `lost`: there was no usable reply, and the car may have acted. */
type Answer = CommandAnswer | { result: "lost" };

interface Step {
  command: CommandName;
  params: CommandParams;
  effect: Reading | null;
}

/** Takes one command from the head of its queue to its end. */
export class CommandRun {
  private readonly line: CarLine;
  /** The car may have acted, and nothing has shown yet whether it did. */
  private inDoubt = false;

  constructor(
    private readonly tools: Tools,
    private readonly job: Job,
    wake: SharedWake,
  ) {
    this.line = new CarLine(tools, job, wake);
  }

  async toEnd(): Promise<Ending> {
    try {
      return await this.perform();
    } catch (error) {
      if (this.inDoubt) {
        await this.tools.ledger.forgetEffect(this.job.row);
        return { errorCode: "outcome_unknown" };
      }
      if (error instanceof CommandFailure) return error.ending;
      if (!isTeslaError(error)) throw error;
      if (error.kind === "key_not_paired")
        await this.tools.services.fleet.learn(this.job.row.vin, {
          keyPaired: false,
        });
      return { errorCode: errorCodeOf(error.kind) };
    }
  }

  private async perform(): Promise<Ending> {
    const { line, job } = this;
    const { command } = job.row;
    const spec = catalogue[command];
    const holdsAlready = (state: Reading | null): boolean =>
      spec.verifies !== undefined &&
      state !== null &&
      showsEffect(this.stepOf(command, job.params).effect!, state) === true;

    // The proxy gives one answer for "asleep" and for "may have acted", so what cannot be repeated looks first.
    const looksFirst =
      command === "wake_up" ||
      spec.once ||
      line.car.snapshot.presence !== "online";
    const online = !looksFirst || (await line.isOnline());
    const { snapshot } = line.car;
    if (
      holdsAlready(snapshot) &&
      online !== null &&
      isTrusted(snapshot, this.tools.services.clock.now())
    )
      return { alreadySo: 1 };
    const asleep = online === null ? snapshot.presence !== "online" : !online;
    if (asleep) await line.wakeUp();
    if (command === "wake_up") {
      if (online === null && !asleep)
        throw new CommandFailure("tesla_unreachable");
      return { alreadySo: toFlag(!asleep) };
    }
    if (holdsAlready(snapshot) && holdsAlready(await line.read()))
      return { alreadySo: 1 };

    const blind = spec.toggles?.(job.params) && (await line.read()) === null;
    const step = this.stepOf(command, job.params);
    if (blind) step.effect = null;
    return spec.needsClimate
      ? this.deliverWithClimate(step, spec.needsClimate(job.params))
      : this.deliver(step);
  }

  private stepOf(command: CommandName, params: CommandParams): Step {
    return {
      command,
      params,
      effect:
        catalogue[command].shows?.(params, this.line.car.snapshot) ?? null,
    };
  }

  private async deliverWithClimate(
    step: Step,
    turnsOn: boolean,
  ): Promise<Ending> {
    if (!turnsOn || this.line.car.snapshot.climateOn) {
      try {
        return await this.deliver(step);
      } catch (error) {
        if (
          !(error instanceof CommandFailure) ||
          error.ending.refusal !== "climate_off"
        )
          throw error;
        // With the climate off, nothing heats or cools.
        if (!turnsOn) return this.confirm(step, { alreadySo: 1 });
      }
    }
    const { alreadySo } = await this.deliver(
      this.stepOf("auto_conditioning_start", {}),
    );
    if (!alreadySo) await this.line.mark({ climateStarted: 1 });
    return this.deliver(step);
  }

  private async deliver(
    step: Step,
    mayResend = !catalogue[step.command].once,
  ): Promise<Ending> {
    const { verifies } = catalogue[step.command];
    const answer = await this.send(step);
    if (answer.result === "refused")
      throw new CommandFailure("refused", { refusal: answer.refusal });
    if (answer.result === "not_permitted" || answer.result === "not_available")
      throw new CommandFailure(answer.result);
    const ending = { alreadySo: toFlag(answer.result === "already_so") };
    if (answer.result !== "lost" && !verifies)
      return this.confirm(step, ending);

    this.inDoubt = true;
    const shown = step.effect && (await this.readBack(step.effect));
    // What cannot be repeated may still be on its way, so an unchanged car proves nothing.
    if (shown === null || (!shown && catalogue[step.command].once))
      throw new CommandFailure("outcome_unknown");
    this.inDoubt = false;
    if (shown) return ending;
    if (answer.result !== "lost")
      throw new CommandFailure("value_differs", {
        carValue: this.line.car.snapshot[verifies!],
      });
    if (!mayResend || this.line.isPast(SEND_LIMIT_MS))
      throw new CommandFailure("not_applied");
    return this.deliver(step, false);
  }

  private async confirm({ effect }: Step, ending: Ending): Promise<Ending> {
    const { fleet, clock, polling } = this.tools.services;
    // A command can change more than the catalogue knows of.
    polling.checkSoon(this.job.row.vin);
    // "Already so" does not say which phase of charging the car is in.
    if (!effect || (ending.alreadySo && effect.chargePhase)) return ending;
    // The stamp keeps a poll that was already under way from undoing this.
    await fleet.report(this.job.row.vin, {
      source: "command",
      reading: effect,
      stampedAt: clock.now(),
    });
    return ending;
  }

  private async readBack(effect: Reading): Promise<boolean | null> {
    await this.line.mark({ phase: "checking" });
    let shown: boolean | null = null;
    for (const pauseMs of READ_BACK_PAUSES_MS) {
      if (pauseMs) await this.tools.services.clock.sleep(pauseMs);
      const reading = await this.line.read();
      shown = reading && showsEffect(effect, reading);
      if (shown) break;
    }
    return shown;
  }

  /** Repeats only what surely did not reach the car. */
  private async send({ command, params }: Step): Promise<Answer> {
    const { line, job } = this;
    const { sender, services } = this.tools;
    for (const pauseMs of [...STARTING_UP_PAUSES_MS, null]) {
      if (job.superseded) throw new CommandFailure("superseded");
      job.committed = true;
      await line.mark({ phase: "sending", mayHaveActed: 1 });
      if (line.isPast(SEND_LIMIT_MS)) throw new CommandFailure("expired");
      const { equipment, snapshot } = line.car;
      const order = {
        command,
        params,
        signingRequired: equipment.signingRequired,
        position: positionOf(snapshot),
      };
      try {
        return await line.within(SEND_LIMIT_MS, (caller) =>
          sender.send(caller, order),
        );
      } catch (error) {
        if (!isTeslaError(error)) throw error;
        const unavailable = error.kind === "vehicle_unavailable";
        if (!unavailable && !error.mayHaveActed) throw error;
        if (error.mayHaveActed && (!unavailable || catalogue[command].once))
          return { result: "lost" };
        this.inDoubt = error.mayHaveActed;
      }
      const online = await line.isOnline(SEND_LIMIT_MS);
      if (this.inDoubt && online !== false) return { result: "lost" };
      this.inDoubt = job.committed = false;
      await line.mark({ phase: "queued", mayHaveActed: 0 });
      if (pauseMs === null) break;
      await (online === false ? line.wakeUp() : services.clock.sleep(pauseMs));
    }
    throw new CommandFailure("vehicle_unreachable");
  }
}
