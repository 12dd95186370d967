import { MINUTE, SECOND } from "@companion/core/time";
import { QueryClient } from "@tanstack/react-query";

// "always": without a network a call fails at once. The default would hold it and send it later.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      retry: false,
      staleTime: 5 * SECOND,
      gcTime: 30 * MINUTE,
    },
    mutations: { networkMode: "always", retry: false },
  },
});

/** Query keys start with the GET path, so this matches a route and those below it. */
export function underPath(path: string): {
  predicate: (query: { queryKey: readonly unknown[] }) => boolean;
} {
  return {
    predicate: ({ queryKey }) => `${queryKey[0]}/`.startsWith(`${path}/`),
  };
}

export function invalidatePath(path: string): Promise<void> {
  return queryClient.invalidateQueries(underPath(path));
}
