import type { Prices } from "@companion/core/prices";

declare module "../db/tables" {
  interface Tables {
    prices: Prices & { userId: string };
  }
}
