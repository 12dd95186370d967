import type { Page } from "@companion/core/page";
import { useIsFocused } from "@react-navigation/native";
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { api, type QueryParams } from "api/client";

/** Reads a history page by page while the screen is showing. */
export function usePagedApi<Item>(
  path: string,
  params: QueryParams = {},
): UseInfiniteQueryResult<InfiniteData<Page<Item>>> {
  return useInfiniteQuery({
    queryKey: [path, params, "pages"],
    queryFn: ({ pageParam }) =>
      api.get<Page<Item>>(path, { ...params, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    subscribed: useIsFocused(),
  });
}
