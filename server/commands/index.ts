import type { Services } from "../services";
import { CommandSender } from "../tesla/commandSender";
import { CommandDesk } from "./desk";
import { Ledger } from "./ledger";
import { installPublicKey } from "./publicKey";
import { CommandQueues } from "./queues";
import { installCommandRoutes } from "./routes";

declare module "../services" {
  interface Services {
    commands: CommandDesk;
  }
}

export function installCommands(services: Services): void {
  const { cluster, fleet, tesla, clock, vault } = services;
  const ledger = new Ledger(services);
  const queues = new CommandQueues({
    services,
    ledger,
    sender: new CommandSender(tesla.transport, clock),
  });
  services.commands = new CommandDesk(services, ledger);

  cluster.subscribe("commandAsked", async ({ row, mayWake, sealedParams }) => {
    if (!fleet.car(row.vin)) return;
    const params = JSON.parse(
      sealedParams === null ? row.params : vault.open(sealedParams, row.id),
    );
    await queues.add({
      row,
      params,
      mayWake,
      committed: false,
      superseded: false,
    });
  });
  fleet.on("adopted", () => queues.sweep());
  cluster.subscribe("regrouped", () => queues.sweep());

  installCommandRoutes(services, services.commands);
  installPublicKey(services);
}
