import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ApiError } from "api/ApiError";
import { api } from "api/client";
import * as Picker from "expo-image-picker";
import "navigation/history";
import { withCar } from "testing/car";
import { renderScreen } from "testing/render";
import { eraseVehicleData } from "utils/phoneData";
import { ParkingEditor } from "./ParkingEditor";

const mockFiles = new Set<string>();
const mockResize = jest.fn();

jest.mock("expo-file-system", () => {
  class Entry {
    uri: string;
    constructor(...parts: any[]) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    get inside() {
      return [...mockFiles].filter((uri) =>
        `${uri}/`.startsWith(`${this.uri}/`),
      );
    }
    get exists() {
      return this.inside.length > 0;
    }
    create() {}
    delete() {
      for (const uri of this.inside) mockFiles.delete(uri);
    }
    async move(target: Entry) {
      this.delete();
      mockFiles.add(target.uri);
    }
  }
  const Paths = { document: new Entry("docs"), cache: new Entry("cache") };
  return { File: Entry, Directory: Entry, Paths };
});
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({
        async saveAsync() {
          mockFiles.add("cache/small.jpg");
          return { uri: "cache/small.jpg" };
        },
      }),
    }),
  },
}));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  async launchCameraAsync() {
    mockFiles.add("cache/full.jpg");
    return { assets: [{ uri: "cache/full.jpg", width: 3000, height: 4000 }] };
  },
}));
jest.mock("expo-crypto", () => ({ randomUUID: () => "new" }));
jest.mock("expo-image", () => ({ Image: require("react-native").Image }));
jest.mock("components/kit/confirm", () => ({
  ...jest.requireActual("components/kit/confirm"),
  confirm: async () => true,
}));

const OLD = "docs/parking/car-1/old.jpg";
const NEW = "docs/parking/car-1/new.jpg";
const spot = {
  id: "spot-1",
  vehicleId: "car-1",
  at: "2027-01-04T08:00:00.000Z",
  lat: 25,
  lon: 55,
  note: "",
  floor: "B2",
  photos: ["old.jpg"],
};

const press = (testID: string) =>
  act(async () => fireEvent.press(screen.getAllByTestId(testID)[0]));
const allowCamera = (granted: boolean) =>
  jest
    .mocked(Picker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted } as any);

beforeEach(() => {
  mockFiles.clear();
  mockFiles.add(OLD);
  allowCamera(true);
});

test("a failed save loses nothing; the next stores the new photo and deletes the removed one", async () => {
  const patch = jest
    .spyOn(api, "patch")
    .mockRejectedValueOnce(new ApiError("offline", null, "Offline"))
    .mockResolvedValue(spot);
  await renderScreen(<ParkingEditor spot={spot} />, { queries: withCar() });
  await press("photo-camera");
  await screen.findByLabelText("Remove photo 2");
  expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
  await press("remove-photo");

  await press("save-parking");
  await screen.findByTestId("parking-error");
  expect([...mockFiles]).toEqual([OLD, NEW]);

  await press("save-parking");
  await waitFor(() => expect(screen.queryByTestId("save-parking")).toBeNull());
  expect(patch).toHaveBeenLastCalledWith("/vehicles/car-1/parking/spot-1", {
    photos: ["new.jpg"],
  });
  expect([...mockFiles]).toEqual([NEW]);
});

test("without the camera or the car's position a spot is still saved, but not with too long a note", async () => {
  allowCamera(false);
  const post = jest.spyOn(api, "post").mockResolvedValue(spot);
  await renderScreen(<ParkingEditor />, {
    queries: withCar({ vehicle: { locationVisible: false } }),
  });
  await press("photo-camera");
  await screen.findByTestId("camera-denied");
  expect(screen.getByText("Not permitted on this account")).toBeTruthy();

  fireEvent.changeText(screen.getByTestId("parking-note"), "x".repeat(503));
  expect(screen.getByText(/Remove 3 to save/)).toBeTruthy();
  expect(screen.getByTestId("save-parking")).toBeDisabled();

  fireEvent.changeText(screen.getByTestId("parking-note"), "By the lift");
  await press("save-parking");
  await waitFor(() => expect(screen.queryByTestId("save-parking")).toBeNull());
  expect(post).toHaveBeenCalledWith("/vehicles/car-1/parking", {
    note: "By the lift",
    floor: "",
    photos: [],
  });
});

test("photo files go with their spot, and with their car", async () => {
  const otherCars = "docs/parking/car-2/other.jpg";
  mockFiles.add(NEW).add(otherCars);
  jest.spyOn(api, "delete").mockResolvedValue(undefined);
  await renderScreen(<ParkingEditor spot={spot} />, { queries: withCar() });
  await press("delete-parking");
  await waitFor(() => expect(screen.queryByTestId("save-parking")).toBeNull());
  expect([...mockFiles]).toEqual([NEW, otherCars]);

  await eraseVehicleData("car-1");
  expect([...mockFiles]).toEqual([otherCars]);
});
