export {};

declare module "../db/tables" {
  interface Tables {
    /** Cars that a user has unlinked while they are still on their Tesla account. */
    unlinkedCars: { userId: string; vin: string };
  }
}
