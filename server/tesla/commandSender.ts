import { catalogue, type CommandName } from "@companion/core/commandCatalogue";
import type { CommandParams } from "@companion/core/commandParams";
import type { Position } from "@companion/core/geo";
import type { Clock } from "../clock";
import { answerOf, type CommandAnswer } from "./commandAnswer";
import { commandBody } from "./commandBody";
import { isTeslaError, TeslaError } from "./errors";
import type { Transport } from "./transport";
import { blockOf } from "./wire";

export interface Caller {
  userId: string;
  vin: string;
  byPerson: boolean;
  /** Once aborted, nothing more leaves. */
  signal: AbortSignal;
}

export interface Order {
  command: CommandName;
  params: CommandParams;
  signingRequired: boolean | null;
  position: Position | null;
}

/** The only calls that wake a car or act on it. Both throw `TeslaError`. */
export class CommandSender {
  constructor(
    private readonly transport: Transport,
    private readonly clock: Clock,
  ) {}

  /** Whether the car is online already. */
  async wake(caller: Caller): Promise<boolean> {
    const car = await this.transport.call({
      ...caller,
      method: "POST",
      path: `/api/1/vehicles/${caller.vin}/wake_up`,
      category: "wake",
    });
    return blockOf(car).state === "online";
  }

  async send(caller: Caller, order: Order): Promise<CommandAnswer> {
    const signed =
      order.signingRequired === true && !catalogue[order.command].neverSigned;
    try {
      return await this.post(caller, order, signed);
    } catch (error) {
      // Tesla turned it away unread: the car has begun to require signing since we last asked.
      const needsProxy = !signed && isTeslaError(error, "signing_required");
      if (!needsProxy || !this.transport.hasProxy) throw error;
      return this.post(caller, order, true);
    }
  }

  private async post(
    caller: Caller,
    { command, params, position }: Order,
    signed: boolean,
  ): Promise<CommandAnswer> {
    const now = this.clock.now();
    const response = blockOf(
      await this.transport.call({
        ...caller,
        method: "POST",
        path: `/api/1/vehicles/${caller.vin}/command/${command}`,
        body: commandBody(command, params, { signed, now, position }),
        category: "command",
        viaProxy: signed,
      }),
    );
    if (typeof response.result === "boolean") return answerOf(response);
    throw new TeslaError("server_fault", "The reply has no result", {
      mayHaveActed: true,
    });
  }
}
