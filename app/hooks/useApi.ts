import { useIsFocused } from "@react-navigation/native";
import {
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api, type QueryParams } from "api/client";

type Options<Reply> = Omit<UseQueryOptions<Reply>, "queryKey" | "queryFn"> & {
  params?: QueryParams;
};

/** Reads a GET route while the screen is showing. A null path reads nothing. */
export function useApi<Reply>(
  path: string | null,
  { params, ...options }: Options<Reply> = {},
): UseQueryResult<Reply> {
  return useQuery({
    queryKey: params ? [path, params] : [path],
    queryFn: path === null ? skipToken : () => api.get<Reply>(path, params),
    subscribed: useIsFocused(),
    ...options,
  });
}
