import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GUTTER, spacing, useTheme } from '../../theme';
import { HasGutterContext } from '../layout/gutter';
import { useRefreshControl } from '../layout/useRefreshControl';
import { Notice } from './Notice';
import { QueryState } from './QueryState';

const getItemId = (item) => item.id;
// FlashList would otherwise scroll past the items that a refresh inserts at the top.
const SCROLL_ANCHORING = { disabled: true };

export function PagedList({
  query,
  items = [],
  renderItem,
  keyExtractor = getItemId,
  header,
  empty,
  footer,
  skeleton,
  gap = spacing.md,
  onRefresh,
  contentContainerStyle,
  ...listProps
}) {
  const refreshControl = useRefreshControl(
    onRefresh ?? (() => query.refetch({ throwOnError: true })),
  );
  const handleEndReached = useNextPage(query, items.length);

  return (
    <HasGutterContext value>
      <FlashList
        data={items}
        keyExtractor={keyExtractor}
        renderItem={(itemInfo) => (
          <View style={{ paddingBottom: gap }}>{renderItem(itemInfo)}</View>
        )}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={
          <QueryState query={query} skeleton={skeleton}>
            {() => (query.hasNextPage ? null : empty)}
          </QueryState>
        }
        ListFooterComponent={
          <>
            <NextPageStatus query={query} />
            {footer}
          </>
        }
        onEndReached={handleEndReached}
        onEndReachedThreshold={0.5}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={StyleSheet.flatten([styles.content, contentContainerStyle])}
        {...listProps}
      />
    </HasGutterContext>
  );
}

/**
 * Returns the `onEndReached` handler. The request remains active until `itemCount` changes, so it
 * survives a refetch in progress and a page whose items are all filtered out.
 */
function useNextPage(query, itemCount) {
  const [itemCountAtEnd, setItemCountAtEnd] = useState(0);
  const { data, hasNextPage, isFetching, isPaused, isFetchNextPageError, fetchNextPage } = query;
  const isAtEnd = itemCount === 0 || itemCount === itemCountAtEnd;
  const shouldFetch = isAtEnd && hasNextPage && !isFetching && !isPaused && !isFetchNextPageError;
  const pageCount = data?.pages?.length;

  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage();
    }
  }, [shouldFetch, pageCount, fetchNextPage]);

  return () => setItemCountAtEnd(itemCount);
}

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('ui.loading')}
        color={colors.accentText}
        style={styles.spinner}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Notice
        tone="error"
        message={t('ui.nextPageError')}
        actionLabel={t('ui.retry')}
        onAction={query.fetchNextPage}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  spinner: { padding: spacing.lg },
});
