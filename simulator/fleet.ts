import { z } from "zod";
import { Car, type Surroundings } from "./car/car";
import { MODELS, makeVin } from "./car/models";
import { carState, type CarState } from "./car/state";
import { RequestError } from "./errors";

export const region = z.enum(["eu", "na"]);
export type Region = z.infer<typeof region>;

const sharing = z.object({
  access: z.enum(["OWNER", "DRIVER"]).default("DRIVER"),
  hidePrivate: z.boolean().default(false),
});
export type Sharing = z.input<typeof sharing>;

const carSpec = z.strictObject({
  ...sharing.shape,
  access: sharing.shape.access.unwrap().default("OWNER"),
  account: z.string().default("owner"),
  model: carState.shape.model,
  vin: z.string().length(17).optional(),
  asleep: z.boolean().default(false),
  state: z.custom<Partial<CarState>>().optional(),
});
export type CarSpec = z.input<typeof carSpec>;

const accountSpec = z.strictObject({
  id: z.string().min(1).optional(),
  name: z.string().optional(),
  region: region.default("eu"),
  /** Scopes that this person never grants. */
  withheldScopes: z.array(z.string()).default([]),
  cars: z.array(carSpec).default([]),
});
export type AccountSpec = z.input<typeof accountSpec>;

/** One account's access to one car. */
export interface Access extends z.output<typeof sharing> {
  car: Car;
}

export interface Account {
  id: string;
  name: string;
  region: Region;
  withheldScopes: string[];
  cars: Map<string, Access>;
}

function found<Value>(value: Value | undefined, what: string): Value {
  if (value === undefined) throw new RequestError(404, `There is no ${what}`);
  return value;
}

/** Tesla's accounts and cars, and who may use which. */
export class Fleet {
  readonly cars = new Map<string, Car>();
  readonly accounts = new Map<string, Account>();

  constructor(private readonly surroundings: Surroundings) {}

  car(vin: string): Car {
    return found(this.cars.get(vin), `car ${vin}`);
  }

  account(id: string): Account {
    return found(this.accounts.get(id), `account ${id}`);
  }

  addAccount(input: AccountSpec = {}): { id: string; vins: string[] } {
    const { cars, ...spec } = accountSpec.parse(input);
    const id = spec.id ?? `account-${this.accounts.size + 1}`;
    if (this.accounts.has(id))
      throw new RequestError(409, `Account ${id} exists`);
    this.accounts.set(id, {
      ...spec,
      id,
      name: spec.name ?? id,
      cars: new Map(),
    });
    return {
      id,
      vins: cars.map((car) => this.addCar({ ...car, account: id }).vin),
    };
  }

  addCar(input: CarSpec = {}): Car {
    const { model, state, ...spec } = carSpec.parse(input);
    const account = this.account(spec.account);
    const serial = this.cars.size + 1;
    const vin = spec.vin ?? makeVin(model, serial);
    if (this.cars.has(vin)) throw new RequestError(409, `Car ${vin} exists`);
    const car = new Car(
      vin,
      serial,
      { ...MODELS[model].state, model, ...state },
      this.surroundings,
    );
    if (spec.asleep) car.sleep();
    this.cars.set(vin, car);
    this.share(vin, account.id, spec);
    return car;
  }

  share(vin: string, accountId: string, terms: Sharing = {}): void {
    this.account(accountId).cars.set(vin, {
      ...sharing.parse(terms),
      car: this.car(vin),
    });
  }

  unshare(vin: string, accountId: string): void {
    this.account(accountId).cars.delete(vin);
  }
}

export const VINS = {
  modelY: makeVin("modelY", 1),
  modelS: makeVin("modelS", 2),
  model3: makeVin("model3", 3),
};

export function addDefaultFleet(fleet: Fleet): void {
  fleet.addAccount({
    id: "owner",
    name: "Owner",
    cars: [
      { model: "modelY" },
      { model: "modelS" },
      { model: "model3", access: "DRIVER", hidePrivate: true },
    ],
  });
  fleet.addAccount({
    id: "driver",
    name: "Shared driver",
    withheldScopes: ["vehicle_location", "vehicle_charging_cmds"],
  });
  fleet.share(VINS.modelY, "driver");
}
