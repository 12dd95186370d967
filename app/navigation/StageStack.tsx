import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useSession } from "api/session";
import { useActiveVehicle } from "hooks/useVehicle";
import { useVehicles } from "hooks/useVehicles";
import type { ReactElement } from "react";
import { ConnectingScreen } from "screens/ConnectingScreen";
import type { RouteParams } from "./routes";
import { ScreenBoundary } from "./ScreenBoundary";
import { screensByStage, type Stage } from "./screens";

const Stack = createNativeStackNavigator<RouteParams>();

function useStage(): Stage | null {
  const signedIn = useSession(({ token }) => token !== null);
  const vehicles = useVehicles().data;
  const active = useActiveVehicle();
  if (!signedIn) return "signedOut";
  if (vehicles === undefined) return null;
  if (vehicles.length === 0) return "unlinked";
  return active ? "car" : "choosing";
}

export function StageStack(): ReactElement {
  const stage = useStage();
  if (stage === null) return <ConnectingScreen />;

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <ScreenBoundary>{children}</ScreenBoundary>
      )}
    >
      <Stack.Group navigationKey={stage}>
        {screensByStage[stage].map(({ name, component, sheet }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ presentation: sheet ? "modal" : "card" }}
          />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
