import { SECOND } from "@companion/core/time";
import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  dehydrate,
  hydrate,
  type DehydratedState,
} from "@tanstack/react-query";
import { appVersion } from "utils/buildSettings";
import { isKeptPath } from "./queries";
import { queryClient } from "./queryClient";

const CACHE_KEY = "cache";
const WRITE_DELAY_MS = SECOND;

interface StoredCache {
  /** Another version's snapshots may lack fields that this one draws. */
  appVersion: string;
  state: DehydratedState;
}

let nextWrite: ReturnType<typeof setTimeout> | undefined;

function write(): void {
  nextWrite = undefined;
  const state = dehydrate(queryClient, {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: (query) =>
      isKeptPath(query.queryKey[0]) && query.state.data !== undefined,
  });
  const cache: StoredCache = { appVersion, state };
  // On a full disk the app only starts a little slower.
  AsyncStorage.setItem(CACHE_KEY, JSON.stringify(cache)).catch(() => undefined);
}

/** Restores the cars and their snapshots, and stores them from now on. Histories stay on the server. */
export async function restoreCache(): Promise<void> {
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (!isKeptPath(query.queryKey[0])) return;
    // What is removed, at sign-out or unlink, must not outlast a quick close of the app.
    if (type === "removed") write();
    if (type === "updated") nextWrite ??= setTimeout(write, WRITE_DELAY_MS);
  });

  const cache = JSON.parse(
    (await AsyncStorage.getItem(CACHE_KEY)) ?? "null",
  ) as StoredCache | null;
  if (cache?.appVersion !== appVersion) return;
  hydrate(queryClient, cache.state, {
    defaultOptions: { queries: { gcTime: Infinity } },
  });
}
