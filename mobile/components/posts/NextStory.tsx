import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useStories } from '@/lib/posts/stories';

/** Moves along the row of stories on Home, if this story is in it and is not the last. */
export function NextStory({ after }: { after: string }): ReactElement | null {
  const ids = useStories().items.flatMap(({ stories }) => stories.map(({ id }) => id));
  const next = ids.includes(after) ? ids[ids.indexOf(after) + 1] : undefined;
  if (!next) return null;
  return (
    <Button label="Next story" kind="link" small onPress={() => router.replace(`/post/${next}`)} />
  );
}
