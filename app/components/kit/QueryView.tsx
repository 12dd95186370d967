import type { FetchStatus } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ErrorState } from "./ErrorState";
import { LoadingState } from "./LoadingState";

interface QueryViewProps<Data> {
  query: {
    data: Data | undefined;
    error: unknown;
    fetchStatus: FetchStatus;
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** Data already held wins over a failed refresh. */
export function QueryView<Data>({
  query,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  // A query pauses while the phone is offline, and would spin for ever.
  const error = query.fetchStatus === "paused" ? "offline" : query.error;
  return error && query.fetchStatus !== "fetching" ? (
    <ErrorState error={error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
