import { followServer } from "api/followServer";
import { onResync } from "api/liveMessages";
import { AlertDelivery } from "components/alerts/AlertDelivery";
import { useEffect, type ReactElement } from "react";
import { syncPreferences } from "utils/preferenceSync";
import { preloadScreens } from "./screens";

interface Props {
  serverUrl: string;
  token: string;
}

/** What runs behind every screen while someone is signed in. */
export function SignedInServices({ serverUrl, token }: Props): ReactElement {
  useEffect(() => followServer(serverUrl, token), [serverUrl, token]);
  useEffect(() => onResync(() => void syncPreferences()), []);
  useEffect(() => void preloadScreens(), []);

  return <AlertDelivery />;
}
