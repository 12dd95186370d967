import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import { appVersion } from "utils/buildSettings";
import { isKeptPath } from "./queries";
import { queryClient } from "./queryClient";

/** Restores the cars and their snapshots, and stores them from now on. Histories stay on the server. */
export async function restoreCache(): Promise<void> {
  const [, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: "cache",
    }),
    maxAge: Infinity,
    buster: appVersion,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ queryKey, state }) =>
        isKeptPath(queryKey[0]) && state.data !== undefined,
    },
  });
  // An unreadable cache is discarded by the library; the server has the same data.
  await restored.catch(() => undefined);
}
