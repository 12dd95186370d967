import { SECOND } from "@companion/core/time";
import { followServer } from "api/followServer";
import { onResync } from "api/liveMessages";
import { AlertDelivery } from "components/alerts/AlertDelivery";
import { useEffect, type ReactElement } from "react";
import { syncPreferences } from "utils/preferenceSync";
import { preloadScreens } from "./screens";

const PRELOAD_AFTER_MS = SECOND / 2;

interface Props {
  serverUrl: string;
  token: string;
}

/** What runs behind every screen while someone is signed in. */
export function SignedInServices({ serverUrl, token }: Props): ReactElement {
  useEffect(() => followServer(serverUrl, token), [serverUrl, token]);
  useEffect(() => onResync(() => void syncPreferences()), []);
  useEffect(() => {
    const timer = setTimeout(() => void preloadScreens(), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return <AlertDelivery />;
}
