import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ListQuery } from '../api/queries.ts';
import { useCommonText } from './commonText.ts';
import { useBottomClearance } from './Page.tsx';
import { QueryView } from './QueryView.tsx';
import { EmptyState, FailedState } from './states.tsx';
import { radius, space, useColors } from './theme.ts';
import { usePullToRefresh } from './usePullToRefresh.tsx';

interface QueryListProps<Item> {
  query: ListQuery<Item>;
  /** The list reuses a row for other items. Give a `key` to one with state, such as a write or a sheet. */
  renderRow(item: Item): ReactElement;
  /** Search, filters or a summary, which scroll with the rows. */
  header?: ReactNode;
  empty?: ReactElement;
  /** Under a search or a filter, an empty list says "Nothing matches" in place of `empty`. */
  isFiltered?: boolean;
  /** For items that are each a `Card`. Otherwise they are `Row`s, joined into one. */
  asCards?: boolean;
}

function JoinedRow({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={[{ backgroundColor: useColors().surface }, isFirst && styles.first, isLast && styles.last]}>
      <View style={isFirst && styles.withoutTopLine}>{children}</View>
    </View>
  );
}

/** A paged list with its loading, empty and failed states. It goes in a screen or a sheet that `holdsList`. */
export function QueryList<Item extends { id: string | number }>({
  query,
  renderRow,
  header,
  empty = <EmptyState />,
  isFiltered,
  asCards,
}: QueryListProps<Item>): ReactElement {
  const t = useCommonText();
  const colors = useColors();
  const paddingBottom = useBottomClearance();
  const refreshControl = usePullToRefresh(query.refetch);
  const items = query.data ?? [];

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    if (asCards) return <View style={styles.card}>{renderRow(item)}</View>;
    return (
      <JoinedRow isFirst={index === 0} isLast={index === items.length - 1}>
        {renderRow(item)}
      </JoinedRow>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => String(item.id)}
      renderItem={renderItem}
      onEndReached={loadMore}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom }}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <QueryView query={query} skeletonRows={5}>
          {() => (isFiltered ? <EmptyState icon={Search} title={t('nothingFound')} /> : empty)}
        </QueryView>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <ActivityIndicator color={colors.muted} style={styles.spinner} />}
          {query.isFetchNextPageError && <FailedState error={query.error} onRetry={loadMore} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.md },
  card: { paddingBottom: space.md },
  first: { borderTopStartRadius: radius.card, borderTopEndRadius: radius.card, overflow: 'hidden' },
  last: { borderBottomStartRadius: radius.card, borderBottomEndRadius: radius.card, overflow: 'hidden' },
  withoutTopLine: { marginTop: -StyleSheet.hairlineWidth },
  spinner: { padding: space.lg },
});
