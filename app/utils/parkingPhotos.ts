import { randomUUID } from "expo-crypto";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import {
  keepPhoto,
  photoUri,
  removePhoto,
  removeTemporary,
} from "./photoFiles";

export type PhotoSource = "camera" | "library";

const LONGEST_SIDE_PX = 1600;
const JPEG_QUALITY = 0.6;

/** Names come back from the server, and only our own may become a path. */
function isOurs(name: string): boolean {
  return /^[\w-]+\.jpg$/.test(name);
}

async function compress({
  uri,
  width,
  height,
}: ImagePickerAsset): Promise<string> {
  const picture = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE_PX)
    picture.resize(
      width > height ? { width: LONGEST_SIDE_PX } : { height: LONGEST_SIDE_PX },
    );
  const rendered = await picture.renderAsync();
  const saved = await rendered.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  return saved.uri;
}

/** Lets the user take or choose a photo, and stores it compressed. The system's picker needs no permission. */
export async function addPhoto(
  vehicleId: string,
  source: PhotoSource,
): Promise<{ name: string } | "denied" | "cancelled"> {
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted)
    return "denied";
  const launch =
    source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launch({ mediaTypes: "images" })).assets?.[0];
  if (!asset) return "cancelled";
  const name = `${randomUUID()}.jpg`;
  try {
    await keepPhoto(vehicleId, name, await compress(asset));
  } finally {
    removeTemporary(asset.uri);
  }
  return { name };
}

export async function findPhoto(
  vehicleId: string,
  name: string,
): Promise<string | null> {
  return isOurs(name) ? photoUri(vehicleId, name) : null;
}

export async function removePhotos(
  vehicleId: string,
  names: string[],
): Promise<void> {
  await Promise.allSettled(
    names.filter(isOurs).map((name) => removePhoto(vehicleId, name)),
  );
}
