import { getSavedPosts } from '@pickup/core/api/posts';
import type { ReactElement } from 'react';
import { PostList } from '@/components/posts/PostList';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { usePages } from '@/lib/api/hooks';

export default function SavedScreen(): ReactElement {
  return (
    <Screen title="Saved" scroll={false}>
      <PostList
        pages={usePages(getSavedPosts, {})}
        empty={
          <Empty title="Nothing saved yet" hint="Tap the bookmark on a post to keep it here." />
        }
      />
    </Screen>
  );
}
