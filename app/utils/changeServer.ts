import { serverInfoSchema } from "@companion/core/account";
import { SECOND } from "@companion/core/time";
import { ApiError } from "api/ApiError";
import { queryClient } from "api/queryClient";
import { storeCredentials, useSession } from "api/session";
import axios from "axios";
import { confirm } from "components/kit/confirm";
import { i18n } from "i18n";
import { useAccountActivity } from "./accountActivity";
import { parseServerAddress } from "./serverAddress";
import { signOut } from "./signOut";

/** Asks without the API client, so that no token goes to an address that has not been chosen yet. */
async function checkServer(serverUrl: string): Promise<void> {
  const reply = await axios
    .get(`${serverUrl}/server`, { timeout: 10 * SECOND })
    .catch(() => null);
  if (!serverInfoSchema.safeParse(reply?.data).success) {
    throw new ApiError("server_not_found", null);
  }
}

/** Moves to another server. Only a first address that the user typed needs no confirmation. */
export async function changeServer(
  address: string,
  source: "typed" | "link",
): Promise<void> {
  const parsed = parseServerAddress(address);
  if (parsed.error !== null) throw new ApiError(parsed.error, null);
  const { serverUrl, invite } = parsed;
  const current = useSession.getState();

  if (serverUrl !== current.serverUrl) {
    const agreed =
      (source === "typed" && current.serverUrl === null) ||
      (await confirm({
        title: i18n.t("shell.server.confirmTitle"),
        message: i18n.t(
          current.token === null
            ? "shell.server.confirm"
            : "shell.server.confirmSignedIn",
          { serverUrl },
        ),
        confirmLabel: i18n.t("shell.server.use"),
      }));
    if (!agreed) return;
    await checkServer(serverUrl);
    if (current.token !== null) await signOut();
    queryClient.clear();
    useAccountActivity.setState({ invite: "" });
    await storeCredentials({ serverUrl, token: null });
  }
  if (invite !== null) useAccountActivity.setState({ invite });
}
