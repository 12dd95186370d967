import { z } from "zod";
import type { CarState } from "../car/state";

/** The car answers "done" and changes nothing. */
export const IGNORED = Symbol("ignored");

/** A string is the car's reason for refusing. */
export type Outcome = string | typeof IGNORED | void;

export interface Context {
  /** Signed commands number some levels from 1, and unsigned ones from 0. */
  signed: boolean;
  now: number;
}

interface Marks {
  /** `vehicle_charging_cmds` is enough. */
  charging?: boolean;
  ownerOnly?: boolean;
  needsClimate?: boolean;
  /** "signed": no unsigned form. "unsigned": the proxy lacks it. "rest": never signed, on any car. */
  only?: "signed" | "unsigned" | "rest";
  /** The lock controller answers, not the car's computer. */
  security?: boolean;
}

export interface Command extends Marks {
  params: z.ZodType;
  run(state: CarState, body: unknown, context: Context): Outcome;
}

export function command<Shape extends z.ZodRawShape>(
  shape: Shape,
  run: (
    state: CarState,
    params: z.output<z.ZodObject<Shape>>,
    context: Context,
  ) => Outcome,
  marks: Marks = {},
): Command {
  const params = z.object(shape);
  return {
    ...marks,
    params,
    run: (state, body, context) => run(state, params.parse(body), context),
  };
}

/** A command that always sets the same values. */
export function sets(values: Partial<CarState>, marks?: Marks): Command {
  return command({}, (state) => void Object.assign(state, values), marks);
}

type Switch = {
  [Key in keyof CarState]: CarState[Key] extends boolean ? Key : never;
}[keyof CarState];

/** A command that copies its one boolean parameter into the car. */
export function switches(key: Switch, param: string, marks?: Marks): Command {
  return command(
    { [param]: z.boolean() },
    (state, params) => {
      state[key] = params[param] === true;
    },
    marks,
  );
}

export const NOT_SUPPORTED = "not_supported";
export const optionalNumber = z.number().default(0);
export const optionalFlag = z.boolean().default(false);
