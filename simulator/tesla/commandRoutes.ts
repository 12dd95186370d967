import { COMMANDS } from "../commands";
import { IGNORED, NOT_SUPPORTED, type Command } from "../commands/command";
import type { Api, CarCall } from "./api";
import { MISSING_SCOPES, failure, ok, type Reply } from "./replies";
import { unreachable } from "./vehicleRoutes";

type Params = Record<string, unknown>;

const INVALID_COMMAND = failure(400, "invalid_command");
const DONE = ok({ result: true, reason: "" });

function proxyRefusal(status: number, reason: string): Reply {
  return {
    status,
    body: {
      response: { result: false, reason },
      error: "",
      error_description: "",
    },
  };
}

function refusal(command: Command, reason: string, signed: boolean): Reply {
  if (!signed) return ok({ result: false, reason });
  const fromLocks =
    command.security && /^(closures_open|vehicle_not_in_park)$/.test(reason);
  return proxyRefusal(
    200,
    fromLocks
      ? `vcsec could not execute command: GENERICERROR_${reason.toUpperCase()}`
      : `car could not execute command: ${reason}`,
  );
}

function paramProblem(command: Command, params: Params): string | null {
  const key = command.params
    .safeParse(params)
    .error?.issues[0]?.path[0]?.toString();
  if (key === undefined) return null;
  return `${key in params ? "invalid" : "missing"} ${key} param`;
}

/** What the proxy turns down by itself, before it calls Tesla. */
function proxyRejection(
  name: string,
  command: Command | undefined,
  params: Params,
): Reply | null {
  if (name === "remote_boombox") return failure(400, "command not implemented");
  if (!command || command.only === "unsigned") return INVALID_COMMAND;
  if (command.only === "rest")
    return failure(400, "command requires using the REST API");
  if (name === "remote_seat_heater_request" && !("seat_position" in params)) {
    return proxyRefusal(400, "missing seat_position param");
  }
  const problem = paramProblem(command, params);
  return problem ? proxyRefusal(400, problem) : null;
}

function execute(
  call: CarCall,
  name: string,
  params: Params,
  now: number,
): Reply {
  const { car, via, fault } = call;
  const command = COMMANDS.get(name);
  if (!command) return INVALID_COMMAND;
  const { signing, keyPaired, climateOn } = car.state;
  const signed = via === "proxy" && signing;
  if (!call.scopes.includes("vehicle_cmds") && !command.charging)
    return MISSING_SCOPES;
  if (signing && !signed && command.only !== "rest") {
    return failure(
      403,
      "Tesla Vehicle Command Protocol required, please refer to the documentation",
    );
  }
  const problem = paramProblem(command, params);
  if (problem) return failure(400, `invalid_field: ${problem}`);
  const away = unreachable(car);
  if (away) return away;
  if (signed && !keyPaired) {
    return {
      ...failure(
        500,
        "vehicle rejected request: your public key has not been paired with the vehicle",
      ),
      upstream: 200,
    };
  }
  if (command.ownerOnly && call.access !== "OWNER") {
    return signed
      ? {
          ...failure(500, "MESSAGEFAULT_ERROR_INSUFFICIENT_PRIVILEGES"),
          upstream: 200,
        }
      : failure(403, "only the owner may send this command");
  }

  const outcome = car.change((state) => {
    if (fault?.effect === "ignore") return IGNORED;
    if (fault?.effect === "refuse")
      return fault.reason ?? "could_not_wake_buses";
    if (command.only === "signed" && !signed) return NOT_SUPPORTED;
    if (command.needsClimate && !climateOn)
      return "cabin comfort remote settings not enabled";
    return command.run(state, params, { signed, now });
  });
  if (typeof outcome === "string") return refusal(command, outcome, signed);
  if (outcome !== IGNORED) car.commands.push({ at: now, name, params, via });
  return DONE;
}

export function addCommandRoutes(api: Api): void {
  const knownUnsigned = new Set<string>();
  const scopes = ["vehicle_cmds", "vehicle_charging_cmds"];

  api.forCar(
    { method: "POST", path: "/command/:name", kind: "command", scopes },
    (call) => {
      const { car, request } = call;
      const name = request.params.name ?? "";
      const params: Params = { ...(request.body as Params) };
      const now = api.world.clock.now();
      if (call.via === "direct" || knownUnsigned.has(car.vin))
        return execute(call, name, params, now);

      const rejection = proxyRejection(name, COMMANDS.get(name), params);
      if (rejection) return { ...rejection, upstream: null };
      if (car.state.signing) return execute(call, name, params, now);
      // The proxy has read the body by the time it learns that this car takes no signatures.
      knownUnsigned.add(car.vin);
      return execute(call, name, {}, now);
    },
  );
}
