export { startBroker, type Broker } from "./broker";
export type { Car } from "./car/car";
export { HOME, WORK } from "./car/geo";
export type { CarState } from "./car/state";
export type { Clock } from "./clock";
export type { Fault } from "./faults";
export { VINS, type AccountSpec, type CarSpec } from "./fleet";
export { createSimulator, type Simulator } from "./simulator";
export type { SimulatorOptions } from "./world";
