import type { Endpoint, Input } from '@pickup/core/api/endpoint';
import { addComment, createPost, type Mark, markPost } from '@pickup/core/api/posts';
import type { Client } from './client';
import { upload } from './media';

/** Uploads a small photo and publishes it. */
export async function publish(
  author: Client,
  details: Partial<Input<typeof createPost>['body']> = {},
) {
  const mediaUrl = details.mediaUrl ?? (await upload(author));
  return author.call(createPost, { body: { type: 'post', ...details, mediaUrl } });
}

export function mark(player: Client, { id }: { id: string }, what: Mark) {
  return player.call(markPost, { params: { id, mark: what } });
}

export function comment(player: Client, { id }: { id: string }, text = 'Bucket') {
  return player.call(addComment, { params: { id }, body: { text } });
}

/** Every item of a list, read `limit` at a time. */
export async function allPages(player: Client, list: Endpoint, limit: number, params?: object) {
  const items: any[] = [];
  let cursor: string | undefined;
  do {
    const page: any = await player.call(list, { params, query: { limit, cursor } });
    items.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  return items;
}
