import { runAccountStep, useAccountActivity } from "./accountActivity";
import { changeServer } from "./changeServer";
import { parseIncomingLink } from "./incomingLink";
import { finishLink } from "./linkAccount";
import { finishApplePage } from "./signIn";

/** Acts on a link that opened the app. False when it held nothing to act on. */
export function handleLink(link: string): boolean {
  const incoming = parseIncomingLink(link);
  if (incoming === null) return false;

  if (incoming.kind === "invite") {
    const { serverUrl, invite } = incoming;
    if (serverUrl === null) {
      useAccountActivity.setState({ invite: invite ?? "" });
    } else {
      const fragment = invite ? `#${new URLSearchParams({ invite })}` : "";
      void runAccountStep(() => changeServer(serverUrl + fragment, "link"));
    }
  } else {
    void (incoming.kind === "tesla" ? finishLink : finishApplePage)(incoming);
  }
  return true;
}
