import { MINUTE } from "@companion/core/time";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { api } from "api/client";
import { queryClient } from "api/queryClient";
import { useSession } from "api/session";
import { KitProvider } from "components/kit/KitProvider";
import { AppNavigation } from "navigation/AppNavigation";
import { createElement } from "react";
import * as system from "testing/notifications";
import { startRealServer } from "testing/realServer";
import { pushGateway } from "utils/pushGateway";

jest.mock("expo-notifications", () => require("testing/notifications"));
jest.mock("expo-secure-store", () => require("testing/secureStore"));
jest.mock("utils/backgroundWork", () => require("utils/backgroundWork.web"));
jest.mock("utils/applyDirection");

const patiently = { timeout: 20_000 };

const launch = () =>
  render(
    createElement(
      QueryClientProvider,
      { client: queryClient },
      createElement(KitProvider, null, createElement(AppNavigation)),
    ),
  );

let server;
beforeAll(async () => (server = await startRealServer()), 60_000);
afterAll(async () => {
  queryClient
    .getMutationCache()
    .getAll()
    .forEach((change) => change.destroy());
  queryClient.clear();
  await server.stop();
});

test("acceptance 7: from the simulator to one scheduled notification, whose tap launches the alert", async () => {
  const { vehicleId } = server;
  system.setPermission("granted");
  useSession.setState({ ...server.session, activeVehicleId: vehicleId });
  await api.put(`/vehicles/${vehicleId}/rules/lowBattery`, {
    enabled: true,
    threshold: 25,
  });
  const app = launch();
  await waitFor(
    () => expect(system.requestPermissionsAsync).toHaveBeenCalled(),
    patiently,
  );

  await act(() => server.changeCar({ batteryPct: 24 }, 2 * MINUTE));
  await waitFor(() => expect(system.posted()).toHaveLength(1), patiently);
  const [{ content }] = system.posted();
  expect(content.title).toBe("Battery down to 24%");

  await act(() => server.changeCar({ batteryPct: 22 }, 20 * MINUTE));
  await act(() => pushGateway.collect());
  app.unmount();

  // Launched again by the tap, with no car chosen.
  useSession.setState({ activeVehicleId: null });
  system.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content } },
  });
  launch();
  const title = await screen.findByTestId("alert-title", {}, patiently);
  expect(title).toHaveTextContent("Battery down to 24%");
  expect(screen.getByTestId("alert-suppressed")).toBeTruthy();
  await waitFor(
    () =>
      expect(system.dismissNotificationAsync).toHaveBeenCalledWith(
        content.data.alertId,
      ),
    patiently,
  );
  await act(() => pushGateway.collect());
  expect(system.posted()).toHaveLength(1);
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
}, 90_000);
