import type { VehicleLink } from "@companion/core/vehicle";
import { api } from "api/client";
import { vehiclesQuery } from "api/queries";
import { queryClient } from "api/queryClient";
import { runAccountStep, showProblem } from "./accountActivity";
import { openAuthPage, returnTo } from "./browser";
import { parseIncomingLink, type AuthAnswer } from "./incomingLink";
import { phoneTimeZone } from "./timeZone";

let lastGrant: string | null = null;

/** Opens Tesla's page to link the account, to link it again, or to grant more permissions. */
export function linkAccount(): Promise<void> {
  return runAccountStep(async () => {
    const { url } = await api.post<{ url: string }>("/maker/link", {
      returnTo,
      timeZone: phoneTimeZone(),
    });
    const returned = await openAuthPage(url);
    const answer = returned === null ? null : parseIncomingLink(returned);
    if (answer?.kind === "tesla") await finishLink(answer);
  });
}

export async function finishLink({
  grant,
  state,
  error,
}: AuthAnswer): Promise<void> {
  if (grant === null) {
    const cancelled = error === null || /denied|cancel/.test(error);
    return showProblem(cancelled ? "link_cancelled" : "link_refused");
  }
  // Android delivers the answer twice: as the browser's result and as a deep link.
  if (grant === lastGrant) return;
  lastGrant = grant;

  await runAccountStep(async () => {
    const vehicles = await api.post<VehicleLink[]>("/maker/link/complete", {
      code: grant,
      state,
    });
    await queryClient.cancelQueries(vehiclesQuery);
    queryClient.setQueryData(vehiclesQuery.queryKey, vehicles);
    void queryClient.invalidateQueries();
    if (vehicles.length === 0) showProblem("link_empty");
  });
}
