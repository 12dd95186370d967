import type { Position } from "@companion/core/geo";
import {
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { useEffect, useState } from "react";
import { useMapCar } from "./useMapCar";

interface Origin {
  position: Position;
  source: "Phone" | "Car";
}

async function locatePhone(): Promise<Position | null> {
  if (!(await requestForegroundPermissionsAsync()).granted) return null;
  const { coords } = await getCurrentPositionAsync();
  return { lat: coords.latitude, lon: coords.longitude };
}

/** The phone's position. The car's stands in meanwhile, since the permission may never be answered. */
export function useOrigin(): Origin | null {
  const car = useMapCar();
  const [phone, setPhone] = useState<Position | null>(null);
  // The first position is kept, or a moving car would search again at every report.
  const [carAt, setCarAt] = useState(car?.position);
  if (car && !carAt) setCarAt(car.position);

  useEffect(() => {
    locatePhone().then(setPhone, () => setPhone(null));
  }, []);

  if (phone) return { position: phone, source: "Phone" };
  return carAt ? { position: carAt, source: "Car" } : null;
}
