import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, StyleSheet } from 'react-native';
import { isTransientError } from '@/shared/api';
import { useColors } from '@/shared/theme';
import { Button } from '../Button';
import { QueryView, type QueryState } from './QueryView';

type PagingState = {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
};

type QueryListProps<Item> = Omit<FlashListProps<Item>, 'data' | 'ListEmptyComponent'> & {
  query: QueryState<unknown> & PagingState;
  items: readonly Item[];
  empty: ReactElement | null;
};

/** A list with the loading, error and empty states, pull to refresh, and paging of its query. */
export function QueryList<Item>({ query, items, empty, ...props }: QueryListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isRefused = Boolean(query.error) && !isTransientError(query.error);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) {
      return (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.foreground} style={styles.footer} />
      );
    }
    return query.isFetchNextPageError ? (
      <Button
        variant="plain"
        icon="reload"
        label={t('common.retry')}
        onPress={() => query.fetchNextPage?.()}
      />
    ) : null;
  }

  return (
    <FlashList
      data={isRefused ? [] : items}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage?.()}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.foreground}
          colors={[colors.foreground]}
          progressBackgroundColor={colors.background}
        />
      }
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={renderFooter()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  footer: { padding: 16 },
});
