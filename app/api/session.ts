import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { buildSettings } from "utils/buildSettings";
import { secrets } from "utils/secrets";
import { create } from "zustand";

const CREDENTIALS_KEY = "credentials";
const VEHICLE_KEY = "activeVehicle";

/** Stored as one value, so that a token can never be paired with another server. */
interface Credentials {
  serverUrl: string | null;
  token: string | null;
}

interface Session extends Credentials {
  activeVehicleId: string | null;
}

export const useSession = create<Session>(() => ({
  serverUrl:
    Platform.OS === "web" ? location.origin : buildSettings.serverUrl || null,
  token: null,
  activeVehicleId: null,
}));

export async function loadSession(): Promise<void> {
  const [credentials, activeVehicleId] = await Promise.all([
    secrets.get(CREDENTIALS_KEY),
    AsyncStorage.getItem(VEHICLE_KEY),
  ]);
  useSession.setState({
    ...(JSON.parse(credentials ?? "{}") as Partial<Credentials>),
    activeVehicleId,
  });
}

export async function storeCredentials(
  credentials: Credentials,
): Promise<void> {
  useSession.setState(credentials);
  await secrets.set(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function selectVehicle(activeVehicleId: string | null): void {
  useSession.setState({ activeVehicleId });
  void (activeVehicleId === null
    ? AsyncStorage.removeItem(VEHICLE_KEY)
    : AsyncStorage.setItem(VEHICLE_KEY, activeVehicleId));
}
