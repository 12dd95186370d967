import { Directory, File, Paths } from "expo-file-system";

// Parking photos, a folder per car. Spots hold only the names, since iOS moves an app's folder at each update.

function folderOf(vehicleId: string): Directory {
  return new Directory(Paths.document, "parking", vehicleId);
}

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Moves a temporary file into the car's folder. */
export async function keepPhoto(
  vehicleId: string,
  name: string,
  temporaryUri: string,
): Promise<void> {
  const folder = folderOf(vehicleId);
  folder.create({ intermediates: true, idempotent: true });
  await new File(temporaryUri).move(new File(folder, name));
}

/** `null` if the photo is not on this phone. */
export async function photoUri(
  vehicleId: string,
  name: string,
): Promise<string | null> {
  const file = new File(folderOf(vehicleId), name);
  return file.exists ? file.uri : null;
}

export async function removePhoto(
  vehicleId: string,
  name: string,
): Promise<void> {
  remove(new File(folderOf(vehicleId), name));
}

export async function removeAllPhotos(vehicleId: string): Promise<void> {
  remove(folderOf(vehicleId));
}

/** For the picker's full-size copy, which it leaves in the app's cache. */
export function removeTemporary(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) remove(new File(uri));
}
