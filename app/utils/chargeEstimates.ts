import type {
  AlertEvent,
  AlertNews,
  ExpectedFinish,
} from "@companion/core/alert";
import { MINUTE } from "@companion/core/time";

/** A notice that this phone has scheduled for the end of one charge. */
export interface Estimate {
  vehicleId: string;
  startedAt: string;
  showAt: number;
}

export interface EstimatePlan {
  estimates: Estimate[];
  /** Vehicle ids; to be done before the scheduling. */
  withdraw: string[];
  schedule: { charge: ExpectedFinish; showAt: number }[];
  /** Real alerts whose estimate the user has already been shown. */
  foretold: AlertEvent[];
}

/** Lets the real alert arrive first while the app is running. */
const HEAD_START_MS = 5 * MINUTE;
/** A shown estimate stands unless the charge turns out to need this much longer. */
const TOLERANCE_MS = 15 * MINUTE;

type ChargeName = { vehicleId: string; startedAt: string | null };

function isSame(one: ChargeName, other: ChargeName): boolean {
  return one.vehicleId === other.vehicleId && one.startedAt === other.startedAt;
}

function finishOf(
  charge: ChargeName,
  alerts: AlertEvent[],
): AlertEvent | undefined {
  return alerts.find(
    ({ type, values, vehicleId }) =>
      type === "chargeComplete" && isSame(charge, { vehicleId, ...values }),
  );
}

/** Keeps the scheduled notices in step with the charges, so that each charge is announced once. */
export function planEstimates(
  known: Estimate[],
  { alerts, charges }: AlertNews,
  now: number,
): EstimatePlan {
  const running = charges.filter((charge) => !finishOf(charge, alerts));
  const shown = known.filter(({ showAt }) => showAt <= now);
  const fulfilled = shown.filter((estimate) => finishOf(estimate, alerts));
  const standing = shown.filter((estimate) =>
    running.some(
      (charge) =>
        isSame(charge, estimate) &&
        Date.parse(charge.finishAt) <= estimate.showAt + TOLERANCE_MS,
    ),
  );
  const schedule = running
    .filter((charge) => !standing.some((estimate) => isSame(charge, estimate)))
    .map((charge) => ({
      charge,
      showAt: Date.parse(charge.finishAt) + HEAD_START_MS,
    }))
    .filter(({ showAt }) => showAt > now);

  return {
    estimates: [
      ...standing,
      ...schedule.map(({ charge: { vehicleId, startedAt }, showAt }) => ({
        vehicleId,
        startedAt,
        showAt,
      })),
    ],
    withdraw: known
      .filter((one) => !standing.includes(one) && !fulfilled.includes(one))
      .map(({ vehicleId }) => vehicleId),
    schedule,
    foretold: fulfilled.flatMap((estimate) => finishOf(estimate, alerts) ?? []),
  };
}
