import { z } from "zod";

/** A number in a query string. A blank one is refused, where plain coercion would read it as 0. */
export function queryNumber(rule: z.ZodNumber): z.ZodType<number, string> {
  return z.string().trim().min(1).transform(Number).pipe(rule);
}
