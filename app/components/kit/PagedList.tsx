import type { Page } from "@companion/core/page";
import { FlashList } from "@shopify/flash-list";
import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useFormat } from "hooks/useFormat";
import { errorText } from "i18n/errorText";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "utils/theme";
import { Banner } from "./Banner";
import { LoadingState } from "./LoadingState";
import { QueryView } from "./QueryView";
import { Txt } from "./Txt";
import { usePullToRefresh } from "./usePullToRefresh";

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;
  renderItem: (item: Item) => ReactElement;
  keyOf: (item: Item) => string;
  empty: ReactElement;
  header?: ReactElement;
  /** Puts a heading over each day's items. */
  dateOf?: (item: Item) => string;
  timeZone?: string | null;
  testID?: string;
}

export function PagedList<Item>({
  query,
  renderItem,
  keyOf,
  empty,
  header,
  dateOf,
  timeZone,
  testID,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh(query.refetch);
  const items = useMemo(
    () => query.data?.pages.flatMap((page) => page.items) ?? [],
    [query.data],
  );

  // Worked out only for the rows on screen, so a long history costs nothing extra.
  const dayOf = (item: Item | undefined): string | undefined =>
    item && dateOf && format.date(dateOf(item), timeZone);

  const failure = query.isFetchNextPageError ? (
    <Banner
      tone="danger"
      message={errorText(query.error)}
      action={{ label: t("common.retry"), onPress: query.fetchNextPage }}
    />
  ) : null;

  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => {
        const day = dayOf(item);
        return (
          <View style={styles.item}>
            {day !== dayOf(items[index - 1]) && (
              <Txt
                variant="label"
                role="heading"
                aria-level={2}
                style={index > 0 && styles.day}
              >
                {day}
              </Txt>
            )}
            {renderItem(item)}
          </View>
        );
      }}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      }}
      onEndReachedThreshold={1}
      // New items arrive at the top, and should be seen there.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={pull.control}
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === "web" ? 0 : undefined}
      ListHeaderComponent={
        header && <View style={styles.header}>{header}</View>
      }
      ListEmptyComponent={
        <View style={styles.item}>
          <QueryView query={query}>{() => empty}</QueryView>
        </View>
      }
      ListFooterComponent={
        <View style={styles.item}>
          {query.isFetchingNextPage ? (
            <LoadingState testID="loading-more" />
          ) : (
            failure
          )}
        </View>
      }
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.l, padding: space.l, paddingTop: space.xs },
  item: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.s },
  day: { marginTop: space.l },
});
