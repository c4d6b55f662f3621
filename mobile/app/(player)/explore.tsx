import { getTrending } from '@pickup/core/api/feed';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { OpenContests } from '@/components/posts/OpenContests';
import { PostList } from '@/components/posts/PostList';
import { Button, IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Empty } from '@/components/ui/States';
import { refresh } from '@/lib/api/cache';
import { usePages } from '@/lib/api/hooks';

export default function ExploreScreen(): ReactElement {
  return (
    <Screen
      title="Explore"
      scroll={false}
      actions={
        <IconButton
          icon="bookmark-outline"
          label="Saved posts"
          onPress={() => router.push('/saved')}
        />
      }
      footer={
        <Button label="New post" icon="camera-outline" onPress={() => router.push('/post/new')} />
      }
    >
      <PostList
        pages={usePages(getTrending, {})}
        onRefresh={() => refresh(['posts'])}
        header={
          <>
            <OpenContests />
            <Section title="Trending this week" />
          </>
        }
        empty={<Empty title="Nothing is trending yet" hint="Post a play, and it shows up here." />}
      />
    </Screen>
  );
}
