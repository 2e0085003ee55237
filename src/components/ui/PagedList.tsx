import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import type { PagedRows } from '@/lib/hooks/useLiveQuery';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/tokens';

interface PagedListProps<Row> extends PagedRows<Row>, Omit<FlatListProps<Row>, 'data'> {
  /** Shown once the query has returned no rows, never while it is loading. */
  emptyState?: ReactElement;
}

export function PagedList<Row>({
  rows,
  parametersKey,
  loadNextPage,
  emptyState,
  ...listProps
}: PagedListProps<Row>): ReactNode {
  const list = useRef<FlatList<Row>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [parametersKey]);
  // A list that mounts without data renders its further rows only when idle, not while scrolling.
  if (rows === undefined) return <View style={layout.grow} />;
  return (
    <FlatList
      ref={list}
      data={rows}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={emptyState}
      ItemSeparatorComponent={RowSpacer}
      ListHeaderComponentStyle={styles.spacer}
      contentContainerStyle={[layout.scrollContent, styles.content]}
      {...listProps}
    />
  );
}

function RowSpacer(): ReactNode {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  // A gap belongs to no row, and FlatList renders the wrong rows when an offset falls into one.
  content: { gap: 0 },
  spacer: { paddingBottom: SPACING.medium },
});
