import type { Services } from "../services";
import { appleAudiences } from "./apple";
import { createInvite, inviteLinks } from "./invites";

/** Lets the host into a server that has no accounts. Printed, not logged, so that no log level hides it. */
export async function printFirstInvite(services: Services): Promise<void> {
  const { config, db } = services;
  const withoutApple = appleAudiences(config).length === 0;
  if (config.SIGNUP === "open" && !withoutApple) return;
  if (await db.selectFrom("users").select("id").limit(1).executeTakeFirst())
    return;
  const { code } = await createInvite(services, {
    withoutApple,
    firstAccountOnly: true,
  });
  const { web, app } = inviteLinks(services.publicUrl(), code);
  console.log(
    `This server has no accounts yet. Invite: ${code}\n  In a browser: ${web}\n  On a phone:   ${app}`,
  );
}
