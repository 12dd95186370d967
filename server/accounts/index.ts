import {
  preferencesSchema,
  serverInfoSchema,
  userSchema,
} from "@companion/core/account";
import type { Services } from "../services";
import { printFirstInvite } from "./firstInvite";
import { serverInfo } from "./serverInfo";
import { addSignInRoutes } from "./signInRoutes";
import { deleteUser, readUser, savePreferences } from "./users";

export function installAccounts(services: Services): void {
  const { http, db, clock } = services;
  const response = { 200: userSchema };

  addSignInRoutes(services);
  http.addHook("onListen", async () =>
    clock.run(() => printFirstInvite(services)),
  );

  http.get(
    "/server",
    { config: { open: true }, schema: { response: { 200: serverInfoSchema } } },
    async () => serverInfo(services),
  );

  http.get("/me", { schema: { response } }, ({ userId }) =>
    readUser(db, userId),
  );

  http.patch(
    "/me",
    { schema: { body: preferencesSchema.partial().strict(), response } },
    async ({ userId, body }) => {
      await savePreferences(services, userId, body);
      return readUser(db, userId);
    },
  );

  http.delete("/me", async ({ userId }, reply) => {
    await deleteUser(services, userId);
    return reply.status(204).send();
  });
}
