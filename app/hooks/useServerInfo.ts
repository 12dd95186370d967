import type { ServerInfo } from "@companion/core/account";
import { HOUR } from "@companion/core/time";
import type { UseQueryResult } from "@tanstack/react-query";
import { useSession } from "api/session";
import { useApi } from "./useApi";

export function useServerInfo(): UseQueryResult<ServerInfo> {
  const serverUrl = useSession((session) => session.serverUrl);
  return useApi(serverUrl === null ? null : "/server", { staleTime: HOUR });
}
