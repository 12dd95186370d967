// The browser's Cache Storage stands in for the phone's files, a cache per car.

const cacheName = (vehicleId: string): string => `parking-${vehicleId}`;
const addressOf = (name: string): string => `/photos/${name}`;

export async function keepPhoto(
  vehicleId: string,
  name: string,
  temporaryUri: string,
): Promise<void> {
  const cache = await caches.open(cacheName(vehicleId));
  await cache.put(addressOf(name), await fetch(temporaryUri));
  removeTemporary(temporaryUri);
}

export async function photoUri(
  vehicleId: string,
  name: string,
): Promise<string | null> {
  const photo = await caches.match(addressOf(name), {
    cacheName: cacheName(vehicleId),
  });
  return photo ? URL.createObjectURL(await photo.blob()) : null;
}

export async function removePhoto(
  vehicleId: string,
  name: string,
): Promise<void> {
  const cache = await caches.open(cacheName(vehicleId));
  await cache.delete(addressOf(name));
}

export async function removeAllPhotos(vehicleId: string): Promise<void> {
  await caches.delete(cacheName(vehicleId));
}

export function removeTemporary(uri: string): void {
  URL.revokeObjectURL(uri);
}
