import { loadSession, useSession } from "api/session";
import { backgroundWork } from "./backgroundWork";
import { onSignedOut, onVehicleErased } from "./phoneData";
import { loadPreferences } from "./preferences";
import { pushGateway } from "./pushGateway";

// Imported for these registrations, which must not wait for a screen.

backgroundWork.define(async () => {
  await Promise.all([loadSession(), loadPreferences()]);
  const { token } = useSession.getState();
  if (token === null) return pushGateway.unregister();
  await pushGateway.register(token);
  await pushGateway.collect();
});

onSignedOut(() => pushGateway.unregister());

// The server no longer lists the car's charge, so its estimate is withdrawn.
onVehicleErased(() => pushGateway.collect());
