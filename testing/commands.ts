import { MINUTE, SECOND } from "@companion/core/time";
import type { World } from "./world";

/** A new owner and car, with the steps that command tests share. */
export async function commanding(
  world: World,
  ...owner: Parameters<World["ownerOf"]>
) {
  const { user, car, path, ...rest } = await world.ownerOf(...owner);
  await world.advance(3 * SECOND);
  car.clearLog();

  const post = (command: string, params?: unknown, key?: string) =>
    user.request(
      "POST",
      `${path}/commands`,
      { command, params },
      key ? { "idempotency-key": key } : {},
    );
  const row = (id: string) => user.get(`${path}/commands/${id}`);

  /** Moves time on until the command has ended. */
  async function end(id: string) {
    for (let waited = 0; ; waited += SECOND) {
      const found = await row(id);
      if (found.status !== "pending" || waited > 3 * MINUTE) return found;
      await world.advance(SECOND);
    }
  }

  return {
    ...rest,
    user,
    car,
    path,
    post,
    row,
    end,
    snapshot: () => user.get(`${path}/snapshot`),
    /** The names of the commands that really acted. */
    acted: () => car.commands.map(({ name }) => name),
    /** The command requests that reached Tesla. */
    sent: () => car.calls.filter(({ kind }) => kind === "command"),
    fault: (fault: Parameters<World["sim"]["fault"]>[0]) =>
      world.sim.fault({ vin: car.vin, ...fault }),

    async run(command: string, params?: unknown) {
      const { status, body } = await post(command, params);
      if (status !== 200)
        throw new Error(`${command} was refused: ${JSON.stringify(body)}`);
      return end(body.id);
    },

    /** Puts the car to sleep, and lets the server find out. */
    async sleep() {
      car.sleep();
      await world.services.polling.readNow(car.vin);
      car.clearLog();
    },
  };
}
