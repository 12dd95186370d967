import { resolve } from "node:path";
import helmet from "@fastify/helmet";
import staticFiles from "@fastify/static";
import type { Services } from "../services";

/** Serves the app's browser build under `/app/`. */
export async function installBrowserApp({
  http,
  config: { WEB_DIR },
}: Services): Promise<void> {
  if (!WEB_DIR) return;
  const options = {
    config: { open: true, rateLimit: false as const },
    schema: { hide: true },
  };

  await http.register(async (scope) => {
    await scope.register(helmet, {
      contentSecurityPolicy: {
        directives: {
          "img-src": ["'self'", "data:", "blob:"],
          "connect-src": ["'self'", "data:", "blob:"],
          // The demo is plain HTTP.
          "upgrade-insecure-requests": null,
        },
      },
    });
    await scope.register(staticFiles, {
      root: resolve(WEB_DIR),
      serve: false,
      preCompressed: true,
    });

    for (const path of ["/", "/app"])
      scope.get(path, options, (_request, reply) => reply.redirect("/app/"));

    scope.get<{ Params: { "*": string } }>(
      "/app/*",
      options,
      ({ params: { "*": path } }, reply) => {
        if (!/\.\w+$/.test(path)) return reply.sendFile("index.html");
        // These names hold a hash of the content.
        return reply.sendFile(
          path,
          /^(_expo|assets)\//.test(path)
            ? { immutable: true, maxAge: "1y" }
            : {},
        );
      },
    );
  });
}
