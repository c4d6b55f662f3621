import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pages } from '@/lib/api/hooks';
import { useIsOffline } from '@/lib/connection';
import { GUTTER, space } from '@/lib/theme';
import { Button } from './Button';
import { Column } from './Layout';
import { isShowable, Loading, Missing } from './States';

interface Props<T> {
  pages: Pick<Pages<T, unknown>, 'query' | 'items'>;
  keyOf(item: T): string;
  renderItem(item: T, index: number): ReactElement | null;
  empty: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Draws the header alone for now, in place of rows or their state. */
  holdsRows?: boolean;
  /** Replaces the refetch of this list alone on a pull. */
  onRefresh?(): Promise<unknown>;
}

/** What FlashList uses on phones. Its default in a browser builds twice the unseen rows. */
const DRAW_DISTANCE = 250;

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A recycling list with every state built in. Put it in a `Screen` with `scroll={false}`. */
export function PagedList<T>({
  pages: { query, items },
  keyOf,
  renderItem,
  empty,
  header,
  footer,
  holdsRows,
  onRefresh = query.refetch,
}: Props<T>): ReactElement {
  const [pulled, setPulled] = useState(false);
  const offline = useIsOffline();
  const showable = isShowable(query);
  const noRows = showable ? <>{empty}</> : <Missing query={query} />;
  // A refetch draws every row again, also on a covered screen. Deferred, that gives way to a tap.
  const rows = useDeferredValue({
    data: showable && !holdsRows ? items : [],
    renderItem: ({ item, index }: ListRenderItemInfo<T>) => renderItem(item, index),
    ListEmptyComponent: holdsRows ? null : noRows,
  });
  return (
    <FlashList
      {...rows}
      keyExtractor={keyOf}
      contentContainerStyle={styles.content}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        header ? (
          <Column gap="lg" style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={
        <Column style={styles.footer}>
          {query.isFetchingNextPage && <Loading />}
          {query.isFetchNextPageError && (
            <Button
              label="Load more"
              kind="plain"
              small
              onPress={() => void query.fetchNextPage()}
            />
          )}
          {footer}
        </Column>
      }
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (rows.data === items && query.hasNextPage && !query.isFetchingNextPage)
          void query.fetchNextPage();
      }}
      refreshing={pulled && !offline}
      onRefresh={() => {
        setPulled(true);
        void onRefresh().finally(() => setPulled(false));
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: space.xs },
  header: { paddingBottom: space.md },
  footer: { paddingVertical: space.lg },
  gap: { height: space.sm },
});
