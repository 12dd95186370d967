import { useSession } from "api/session";
import { LinkStep } from "components/welcome/LinkStep";
import { ServerStep } from "components/welcome/ServerStep";
import { SignInStep } from "components/welcome/SignInStep";
import { useState, type ReactElement } from "react";

export function WelcomeScreen(): ReactElement {
  const { serverUrl, token } = useSession();
  const [changingServer, setChangingServer] = useState(false);

  if (token !== null) return <LinkStep />;
  if (serverUrl === null || changingServer) {
    return <ServerStep onDone={() => setChangingServer(false)} />;
  }
  return <SignInStep onChangeServer={() => setChangingServer(true)} />;
}
