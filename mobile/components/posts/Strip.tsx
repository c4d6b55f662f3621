import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { Pages } from '@/lib/api/hooks';
import { GUTTER, space } from '@/lib/theme';

interface Props {
  query: Pages<unknown, unknown>['query'];
  children: ReactNode;
}

/** A paged list that scrolls sideways, from edge to edge of the screen. */
export function Strip({ query, children }: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
      {query.hasNextPage && (
        <Button
          label="More"
          kind="link"
          small
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -GUTTER },
  content: { gap: space.sm, paddingHorizontal: GUTTER },
});
