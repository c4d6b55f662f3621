import type { Endpoint } from '@pickup/core/api/endpoint';
import { getFeed, getStories, getTrending } from '@pickup/core/api/feed';
import type { Page } from '@pickup/core/api/fields';
import {
  getContest,
  getPlayerPosts,
  getPost,
  getSavedPosts,
  type Mark,
  MARK_TOTALS,
  markPost,
  type Post,
  unmarkPost,
} from '@pickup/core/api/posts';
import { type InfiniteData, useMutation } from '@tanstack/react-query';
import { queryClient } from '../api/cache';
import { call } from '../api/client';
import { reportUnexpected, showError } from '../toast';

const LISTS = [getFeed, getTrending, getSavedPosts, getPlayerPosts, getContest];
/** The list that each mark adds to or changes. */
const CHANGED: Partial<Record<Mark, Endpoint>> = { repost: getFeed, save: getSavedPosts };

const readsOf = ({ path }: Endpoint): { queryKey: unknown[] } => ({ queryKey: ['api', { path }] });

/** Unlike `setQueryData`, this leaves a read that is due for a refetch still due. */
function edit<T>(endpoint: Endpoint, change: (data: T) => T): void {
  for (const query of queryClient.getQueryCache().findAll(readsOf(endpoint))) {
    if (query.state.data) query.setState({ data: change(query.state.data as T) });
  }
}

/** Changes a post wherever it is cached. Refetching the lists would move them under the thumb. */
function patch(postId: string, change: (post: Post) => Post): void {
  type Item = Post | { id: string; post?: Post };
  const patchItem = (item: Item): Item => {
    if ('marks' in item) return item.id === postId ? change(item) : item;
    return item.post?.id === postId ? { ...item, post: change(item.post) } : item;
  };
  edit(getPost, patchItem);
  for (const list of LISTS) {
    edit<InfiniteData<Page<Item>>>(list, (data) => ({
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: page.items.map(patchItem) })),
    }));
  }
}

function withMark(post: Post, mark: Mark, on: boolean): Post {
  if (post.marks.includes(mark) === on) return post;
  const total = MARK_TOTALS[mark];
  return {
    ...post,
    marks: on ? [...post.marks, mark] : post.marks.filter((other) => other !== mark),
    [total]: post[total] + (on ? 1 : -1),
  };
}

/** Gives a function that flips a mark. The change shows at once, and is undone if it fails. */
export function useToggleMark(post: Post, mark: Exclude<Mark, 'view'>): () => void {
  const { mutate } = useMutation({
    // A quick second tap must reach the server after the first.
    scope: { id: `mark ${mark}` },
    mutationFn: ({ id, on }: { id: string; on: boolean }) =>
      call(on ? markPost : unmarkPost, { params: { id, mark } }),
    onMutate: ({ id, on }) => patch(id, (cached) => withMark(cached, mark, on)),
    onSuccess() {
      // A fetch already on its way may have been answered before the mark was stored.
      for (const read of [getPost, ...LISTS]) {
        const fetchStatus = read === CHANGED[mark] ? undefined : 'fetching';
        void queryClient.invalidateQueries({ ...readsOf(read), fetchStatus });
      }
    },
    onError(error, { id, on }) {
      patch(id, (cached) => withMark(cached, mark, !on));
      showError(error);
    },
  });
  return () => mutate({ id: post.id, on: !post.marks.includes(mark) });
}

/** A view that cannot be sent is no loss to the viewer, so they are not told. */
export function countView({ id, type }: Pick<Post, 'id' | 'type'>): void {
  call(markPost, { params: { id, mark: 'view' } }).then(() => {
    patch(id, (cached) => withMark(cached, 'view', true));
    if (type === 'story') void queryClient.invalidateQueries(readsOf(getStories));
  }, reportUnexpected);
}
