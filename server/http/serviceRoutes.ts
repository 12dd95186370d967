import { sql } from "kysely";
import { z } from "zod";
import type { Services } from "../services";
import { ApiError } from "./errors";

export function installServiceRoutes({ http, db }: Services): void {
  const config = { open: true };

  http.get(
    "/healthz",
    {
      config,
      schema: { response: { 200: z.object({ ok: z.literal(true) }) } },
    },
    async () => {
      await sql`select 1`.execute(db).catch(() => {
        throw new ApiError(
          503,
          "database_unreachable",
          "The database does not answer",
        );
      });
      return { ok: true as const };
    },
  );

  http.get("/openapi.json", { config, schema: { hide: true } }, async () =>
    http.swagger(),
  );
}
