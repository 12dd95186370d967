import { fireEvent, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { camera } from "testing/maps";
import { renderScreen } from "testing/render";
import { MapCanvas } from "./MapCanvas";

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));

const car = { position: { lat: 25.2, lon: 55.27 }, heading: 90 };
const giveKey = (given: boolean) => {
  Constants.expoConfig!.extra!.hasMapsKey = { ios: given, android: given };
};

async function openMap(map: React.ReactElement) {
  giveKey(true);
  await renderScreen(map);
  const google = await screen.findByTestId("google-map");
  fireEvent(google, "layout");
  fireEvent(google, "mapReady");
  return google;
}

it("shows a notice in a build without a Maps key", async () => {
  giveKey(false);
  await renderScreen(<MapCanvas label="Map" car={car} />);
  expect(await screen.findByText(/no Google Maps key/)).toBeTruthy();
  expect(screen.queryByTestId("google-map")).toBeNull();
});

it("follows the car and turns with it", async () => {
  await openMap(<MapCanvas label="Map" car={car} camera="follow" rotate />);
  expect(camera.animateCamera.mock.lastCall[0]).toEqual({
    center: { latitude: 25.2, longitude: 55.27 },
    heading: 90,
  });
});

it("frames its markers, and tells a press on one from a pick", async () => {
  const [onPress, onPick] = [jest.fn(), jest.fn()];
  const station = {
    id: "station",
    label: "Station",
    position: { lat: 24.4, lon: 54.4 },
    onPress,
  };
  const google = await openMap(
    <MapCanvas label="Map" car={car} markers={[station]} onPick={onPick} />,
  );
  expect(camera.fitToCoordinates.mock.lastCall[0]).toHaveLength(2);

  const coordinate = { latitude: 1, longitude: 2 };
  fireEvent.press(screen.getByTestId("marker-station"));
  fireEvent.press(google, {
    nativeEvent: { action: "marker-press", coordinate },
  });
  fireEvent.press(google, { nativeEvent: { coordinate } });
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(onPick.mock.calls).toEqual([[{ lat: 1, lon: 2 }]]);
});
